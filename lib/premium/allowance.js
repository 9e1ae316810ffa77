import { FREE_LIMITS } from '../../config/premium';

export const NO_ENTITLEMENT = { active: false, plan: 'none', expiresAt: null };

export const entitlementUntil = (plan, date) => ({ active: true, plan, expiresAt: date.toISOString() });

export function isEntitled({ active, expiresAt }, now) {
  return active && (expiresAt === null || now < new Date(expiresAt));
}

/** Whether `entitlement` goes on after `other` has ended. */
export const outlasts = (entitlement, other) =>
  other.expiresAt !== null && isEntitled(entitlement, new Date(other.expiresAt));

/** When time alone next changes what the user may do: at midnight, or sooner when Premium expires. */
export function nextChangeAt(entitlement, now) {
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  const endsSooner = isEntitled(entitlement, now) && !isEntitled(entitlement, midnight);
  return endsSooner ? new Date(entitlement.expiresAt) : midnight;
}

const localDay = (date) => `${date.getFullYear()}-${date.getMonth() + 1}-${date.getDate()}`;

const usedOn = (usage, now) => (usage.day === localDay(now) ? usage.count : 0);

export function actionsLeft({ entitlement, usage }, now) {
  if (isEntitled(entitlement, now)) return Infinity;
  return Math.max(0, FREE_LIMITS.actionsPerDay - usedOn(usage, now));
}

export function usageAfterAction(usage, now) {
  return { day: localDay(now), count: usedOn(usage, now) + 1 };
}
