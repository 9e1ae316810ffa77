import { add } from 'date-fns/add';
import { SAMPLE_PLANS } from '../../config/premium';
import { entitlementUntil, NO_ENTITLEMENT } from '../../lib/premium/allowance';

// A test sets `globalThis.billingStandIn` to `{ result, plan }`. `result` is success, cancelled or
// offline; `plan` is the subscription that the store holds for this account, or none.
const store = () => ({ result: 'success', plan: 'none', ...globalThis.billingStandIn });

function entitlementTo(planId) {
  if (store().result === 'offline') throw new Error('The store cannot be reached.');
  const plan = SAMPLE_PLANS.find(({ id }) => id === planId);
  return plan ? entitlementUntil(plan.id, add(new Date(), plan.term)) : NO_ENTITLEMENT;
}

export const createBilling = () => ({
  getPlans: async () => SAMPLE_PLANS,
  async purchase(plan) {
    if (store().result === 'cancelled') return null;
    const entitlement = entitlementTo(plan);
    globalThis.billingStandIn = { ...store(), plan };
    return entitlement;
  },
  restore: async () => entitlementTo(store().plan),
  getEntitlement: async () => entitlementTo(store().plan),
});
