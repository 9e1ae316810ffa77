import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { tint } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

export function Icon({ name, size = 22, tone = 'text', color }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
}

export function IconDisc({ name, size = 40, tone = 'primary' }) {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View style={[disc, tint(useColors(), tone)]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
