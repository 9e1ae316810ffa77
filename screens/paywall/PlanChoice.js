import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RadioCard } from '../../components/RadioCard';
import { Text } from '../../components/Text';
import { fixedColors, radius, space } from '../../constants/theme';
import { useStoreCall } from '../../hooks/useStoreCall';
import { hasPremium, listPlans } from '../../jobs/premium/subscription';
import { describeError } from '../../lib/errors';
import { strings } from '../../locales';
import { premium } from '../../stores/premium';

const text = strings.premium;

export function PlanChoice({ onActive }) {
  const [{ plans = [], error }, setOffer] = useState({});
  const [planId, setPlanId] = useState('yearly');
  // A link can open the Paywall during a subscription, which must not be sold a second time.
  const [runningPlan] = useState(() => hasPremium() && premium.get().entitlement.plan);
  const isCovered = runningPlan === planId || runningPlan === 'yearly';
  const store = useStoreCall(onActive);
  const problem = store.problem ?? (error && describeError(error));

  useEffect(() => {
    listPlans().then(
      (found) => setOffer({ plans: found }),
      (cause) => setOffer({ error: cause }),
    );
  }, []);

  return (
    <View style={styles.choice}>
      <View role="radiogroup" aria-label={text.plan} style={styles.plans}>
        {plans.map(({ id, price }) => (
          <RadioCard
            key={id}
            title={text.plans[id]}
            detail={text.prices[id](price)}
            selected={id === planId}
            onPress={() => setPlanId(id)}
          />
        ))}
      </View>
      <Text variant="caption" centered>
        {text.noStore}
      </Text>
      {isCovered && <Notice message={text.alreadySubscribed(text.plans[runningPlan])} />}
      {problem && <Notice tone="error" message={problem} />}
      <LinearGradient
        colors={fixedColors.paywall.button}
        end={{ x: 1, y: 0.5 }}
        start={{ x: 0, y: 0.5 }}
        style={styles.gradient}
      >
        <Button
          kind="plain"
          tone="onAccent"
          label={text.subscribe}
          busy={store.busy}
          disabled={plans.length === 0 || isCovered}
          onPress={() => store.subscribe(planId)}
        />
      </LinearGradient>
      <Button
        kind="plain"
        tone="secondary"
        label={text.restore}
        disabled={store.busy}
        onPress={store.restore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.md, marginTop: space.md },
  plans: { gap: space.sm },
  gradient: { borderRadius: radius.chip },
});
