import { actionsLeft, entitlementUntil, NO_ENTITLEMENT, usageAfterAction } from '../../lib/premium/allowance';

const evening = new Date(2027, 0, 6, 23, 59);
const nextMorning = new Date(2027, 0, 7, 0, 1);
const threeUsed = [1, 2, 3].reduce((usage) => usageAfterAction(usage, evening), { day: null, count: 0 });

test('free actions come back at local midnight', () => {
  const state = { entitlement: NO_ENTITLEMENT, usage: threeUsed };
  expect(actionsLeft(state, evening)).toBe(0);
  expect(actionsLeft(state, nextMorning)).toBe(3);
  expect(actionsLeft({ ...state, usage: usageAfterAction(threeUsed, nextMorning) }, nextMorning)).toBe(2);
});

test('the cached Entitlement holds until it expires, and no longer', () => {
  const state = { entitlement: entitlementUntil('weekly', evening), usage: threeUsed };
  expect(actionsLeft(state, new Date(evening - 1))).toBe(Infinity);
  expect(actionsLeft(state, evening)).toBe(0);
});
