import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { useColors } from '../../hooks/useTheme';
import { TABS } from './tabList';

export function TabsLayout() {
  return (
    <NativeTabs tintColor={useColors().primary}>
      {TABS.map(({ name, title, symbol }) => (
        // Screens apply the insets themselves, as they do on the other platforms.
        <NativeTabs.Trigger
          key={name}
          name={name}
          disableAutomaticContentInsets
          disableTransparentOnScrollEdge
        >
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={symbol} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
