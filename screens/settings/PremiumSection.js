import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { fixedColors, radius, space } from '../../constants/theme';
import { usePaywall } from '../../hooks/usePaywall';
import { useActionsLeft, useHasPremium } from '../../hooks/usePremium';
import { useStoreCall } from '../../hooks/useStoreCall';
import { formatDate } from '../../lib/format';
import { strings } from '../../locales';
import { premium } from '../../stores/premium';

const text = strings.settings;
const { ground, ink } = fixedColors.upgradeBanner;

function UpgradeBanner() {
  const openPaywall = usePaywall();
  return (
    <Touchable onPress={() => openPaywall()}>
      <LinearGradient colors={ground} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.banner}>
        <Icon name="diamond-outline" size={28} color={ink} />
        <View style={styles.bannerTexts}>
          <Text variant="row" style={styles.ink}>
            {text.upgrade}
          </Text>
          <Text variant="detail" style={styles.ink}>
            {text.upgradeDetail}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} color={ink} />
      </LinearGradient>
    </Touchable>
  );
}

export function PremiumSection() {
  const isPremium = useHasPremium();
  const actionsLeft = useActionsLeft();
  const { plan, expiresAt } = premium.useStore((state) => state.entitlement);
  const store = useStoreCall();
  const { active, plans } = strings.premium;
  return (
    <>
      {!isPremium && <UpgradeBanner />}
      <Card title={text.premium}>
        {isPremium ? (
          <Row
            icon="diamond-outline"
            label={active}
            detail={expiresAt && text.activeUntil(plans[plan], formatDate(expiresAt))}
          />
        ) : (
          <Row label={text.free} detail={strings.premium.actionsLeft(actionsLeft)} />
        )}
        {store.problem && <Notice tone="error" message={store.problem} />}
        <Button kind="tinted" label={text.restore} busy={store.busy} onPress={store.restore} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.section,
  },
  bannerTexts: { flex: 1, gap: 2 },
  ink: { color: ink },
});
