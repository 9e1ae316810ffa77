import { NO_ENTITLEMENT } from '../lib/premium/allowance';
import { createSingleRecord } from './createSingleRecord';

/** The cached Entitlement, and how many limited actions were used on the last day that had any. */
export const premium = createSingleRecord('premium', {
  entitlement: NO_ENTITLEMENT,
  usage: { day: null, count: 0 },
});
