import { add } from 'date-fns/add';
import { getNetworkStateAsync } from 'expo-network';
import { SAMPLE_PLANS } from '../config/premium';
import { UserError } from '../lib/errors';
import { entitlementUntil, isEntitled } from '../lib/premium/allowance';
import { strings } from '../locales';

async function reachStore() {
  const { isConnected } = await getNetworkStateAsync();
  if (!isConnected) throw new UserError(strings.premium.storeUnavailable);
}

const subscribeTo = ({ id, term }) => entitlementUntil(id, add(new Date(), term));

/**
 * Billing with no store behind it: nothing is charged or sent. An adapter for a real store replaces this
 * file. `getPlans` gives `[{ id, price }]`, and the other three an Entitlement (`purchase` gives null if
 * the user cancels). A call that cannot reach the store rejects.
 */
export const createBilling = (cachedEntitlement) => ({
  getPlans: async () => SAMPLE_PLANS.map(({ id, price }) => ({ id, price })),

  async purchase(planId) {
    await reachStore();
    return subscribeTo(SAMPLE_PLANS.find(({ id }) => id === planId));
  },

  // With no account to look in, it finds the running subscription or else a sample one.
  async restore() {
    await reachStore();
    return isEntitled(cachedEntitlement(), new Date()) ? cachedEntitlement() : subscribeTo(SAMPLE_PLANS[0]);
  },

  async getEntitlement() {
    await reachStore();
    return cachedEntitlement();
  },
});
