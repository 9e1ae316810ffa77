import { Tabs } from 'expo-router/js-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { typography } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { TABS } from './tabList';

const BAR_HEIGHT = 58;

// The second tap of a double tap on a sheet's last row would land on the library's own button.
const TabButton = ({ 'aria-selected': selected, onPress, style, children }) => (
  <Touchable role="tab" aria-selected={selected} onPress={onPress} style={style}>
    {children}
  </Touchable>
);

export function TabsLayout() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const height = BAR_HEIGHT + insets.bottom;
  return (
    <Tabs
      // The bar lies over the screen, so it counts as an inset, as the native one does on iOS.
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={{ ...insets, bottom: height }}>{children}</SafeAreaInsetsContext>
      )}
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.tertiary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.badge,
        tabBarStyle: {
          position: 'absolute',
          height,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} /> }}
        />
      ))}
    </Tabs>
  );
}
