import { actionsLeft, isEntitled } from '../lib/premium/allowance';
import { premium } from '../stores/premium';

// The selectors read the clock, so an expiry or a new day shows at the next render.
export const useHasPremium = () => premium.useStore(({ entitlement }) => isEntitled(entitlement, new Date()));

/** Infinity with Premium. */
export const useActionsLeft = () => premium.useStore((state) => actionsLeft(state, new Date()));
