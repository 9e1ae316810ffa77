import { UserError } from '../../lib/errors';
import { isEntitled, outlasts } from '../../lib/premium/allowance';
import { strings } from '../../locales';
import { createBilling } from '../../services/billing';
import { premium } from '../../stores/premium';

const billing = createBilling(() => premium.get().entitlement);

// Offline, unreachable or refused: the user can only try again, whichever it was.
const fromStore = (call) =>
  call.catch(() => {
    throw new UserError(strings.premium.storeUnavailable);
  });

export const hasPremium = () => isEntitled(premium.get().entitlement, new Date());

async function cache(entitlement) {
  if (entitlement && entitlement !== premium.get().entitlement) await premium.update({ entitlement });
  return hasPremium();
}

export const listPlans = () => fromStore(billing.getPlans());

/** Resolves to whether Premium is now active. A purchase never shortens a running plan. */
export async function subscribe(planId) {
  const bought = await fromStore(billing.purchase(planId));
  return bought && !outlasts(premium.get().entitlement, bought) ? cache(bought) : hasPremium();
}

/** Resolves to whether Premium is now active. */
export const restorePurchases = async () => cache(await fromStore(billing.restore()));

/** Picks up a renewal or a refund. Without an answer, the cache holds until it expires. */
export async function refreshEntitlement() {
  if (!premium.get().entitlement.active) return;
  await billing
    .getEntitlement()
    .then(cache)
    .catch(() => {});
}
