import { Switch, View } from 'react-native';
import { Row } from '../../components/Row';
import { useColors } from '../../hooks/useTheme';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';

const text = strings.compression;

/** The whole row is the control, since a bare switch is too small for a thumb. */
export function BilevelSwitch({ value, onChange, disabled }) {
  const colors = useColors();
  const toggle = () => {
    haptics.selection();
    onChange(!value);
  };
  return (
    <Row
      role="switch"
      aria-checked={value}
      label={text.bilevel}
      detail={text.bilevelDetail}
      disabled={disabled}
      onPress={toggle}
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
