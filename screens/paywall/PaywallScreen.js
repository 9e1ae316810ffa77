import { LinearGradient } from 'expo-linear-gradient';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { goBack } from '../../components/Screen';
import { Text } from '../../components/Text';
import { fixedColors, palettes, radius, space, tint } from '../../constants/theme';
import { useIsSmallPhone } from '../../hooks/useIsSmallPhone';
import { FixedPalette } from '../../hooks/useTheme';
import { strings } from '../../locales';
import { PlanChoice } from './PlanChoice';

const text = strings.premium;
const BENEFIT_ICONS = { actions: 'infinite-outline', transcription: 'mic-outline' };

export function PaywallScreen() {
  const { limit } = useLocalSearchParams();
  const insets = useSafeAreaInsets();
  const isSmallPhone = useIsSmallPhone();
  return (
    <FixedPalette value={palettes.paywall}>
      <StatusBar style="light" />
      <LinearGradient colors={fixedColors.paywall.ground} style={[styles.ground, { paddingTop: insets.top }]}>
        <IconButton
          icon="close"
          tone="secondary"
          label={strings.common.close}
          onPress={goBack}
          style={styles.close}
        />
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.md }]}>
          <View style={styles.pitch}>
            {!isSmallPhone && (
              <View style={styles.tile}>
                <Icon name="diamond-outline" size={44} tone="primary" />
              </View>
            )}
            <Text role="heading" variant="hero" tone="primary" centered>
              {text.title}
            </Text>
            <Text variant="detail" tone="secondary" centered>
              {text.reasons[limit] ?? text.pitch}
            </Text>
          </View>
          {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
            <View key={benefit} style={styles.benefit}>
              <Icon name={icon} size={24} tone="primary" />
              <Text style={styles.benefitText}>{text.benefits[benefit]}</Text>
            </View>
          ))}
          <PlanChoice onActive={goBack} />
        </ScrollView>
      </LinearGradient>
    </FixedPalette>
  );
}

const { primary, background } = palettes.paywall;

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: background },
  close: { alignSelf: 'flex-end', marginTop: space.sm, marginRight: space.sm },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.xl },
  pitch: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  tile: {
    ...tint(palettes.paywall, 'primary'),
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: 1,
    boxShadow: `0 0 25px ${primary}66`,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  benefitText: { flex: 1 },
});
