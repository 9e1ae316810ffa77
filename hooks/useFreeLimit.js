import { hasActionsLeft } from '../jobs/premium/freeActions';
import { usePaywall } from './usePaywall';

/** Gives `withinLimit(start)`, which starts at once, or after the Paywall if today's actions are used up. */
export function useFreeLimit() {
  const openPaywall = usePaywall();
  return (start) => (hasActionsLeft() ? start() : openPaywall('actions', start));
}
