import { Switch, View } from 'react-native';
import { Row } from '../../components/Row';
import { useColors } from '../../hooks/useTheme';
import { strings } from '../../locales';

const text = strings.compression;

/** The whole row is the control, since a bare switch is too small for a thumb. */
export function BilevelSwitch({ value, onChange, disabled }) {
  const colors = useColors();
  return (
    <Row
      role="switch"
      checked={value}
      label={text.bilevel}
      detail={text.bilevelDetail}
      disabled={disabled}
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
