import { FREE_LIMITS } from '../../config/premium';

export const NO_ENTITLEMENT = { active: false, plan: 'none', expiresAt: null };

export const entitlementUntil = (plan, date) => ({ active: true, plan, expiresAt: date.toISOString() });

export function isEntitled({ active, expiresAt }, now) {
  return active && (expiresAt === null || now < new Date(expiresAt));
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
