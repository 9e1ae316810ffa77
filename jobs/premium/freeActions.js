import { actionsLeft, usageAfterAction } from '../../lib/premium/allowance';
import { premium } from '../../stores/premium';
import { hasPremium } from './subscription';

export const hasActionsLeft = () => actionsLeft(premium.get(), new Date()) > 0;

/** Uses up one of today's free actions. Call it once the result is saved. */
export async function countAction() {
  if (hasPremium()) return;
  await premium
    .update(({ usage }) => ({ usage: usageAfterAction(usage, new Date()) }))
    .catch(() => {
      // The work is saved, so an error now would tell the user the opposite of what happened.
    });
}
