import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, space } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

export function RoundControl({ icon, label, tone = 'primary', size = 72, showsLabel = true, ...props }) {
  const backgroundColor = useColors()[tone];
  return (
    <Touchable label={label} style={styles.control} {...props}>
      <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
        <Icon name={icon} size={0.42 * size} tone="onAccent" />
      </View>
      {showsLabel && <Text variant="label">{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: space.xs },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
