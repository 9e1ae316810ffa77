import { Switch, View } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useTheme';

/** The whole row is the control, since a bare switch is too small for a thumb. */
export function SwitchRow({ value, detail, warning, onChange, ...props }) {
  useAnnouncement(warning);
  const colors = useColors();
  return (
    <Row
      role="switch"
      checked={value}
      detail={
        warning ? (
          <Text variant="detail" tone="warning">
            {warning}
          </Text>
        ) : (
          detail
        )
      }
      {...props}
      onPress={() => onChange(!value)}
    >
      <View aria-hidden inert pointerEvents="none">
        <Switch
          value={value}
          trackColor={{ true: colors.primary, false: colors.tertiary }}
          thumbColor={colors.paper}
          activeThumbColor={colors.paper}
        />
      </View>
    </Row>
  );
}
