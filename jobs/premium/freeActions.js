import { actionsLeft, usageAfterAction } from '../../lib/premium/allowance';
import { premium } from '../../stores/premium';
import { hasPremium } from './subscription';

export const hasActionsLeft = () => actionsLeft(premium.get(), new Date()) > 0;

/** The changes, to commit with an action's result, that use up one of today's free actions. */
export const actionCounted = () =>
  hasPremium() ? [] : [premium.changeFields(({ usage }) => ({ usage: usageAfterAction(usage, new Date()) }))];
