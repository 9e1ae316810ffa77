import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { restorePurchases, subscribe } from '../../jobs/premium/subscription';
import { premium } from '../../stores/premium';
import { network } from '../fakes/expo-network';
import { restart } from '../support/restart';

beforeEach(restart);

test('the local store sells a week, and Restore finds the same subscription', async () => {
  await subscribe('weekly');
  const { entitlement } = premium.get();
  expect(differenceInCalendarDays(entitlement.expiresAt, new Date())).toBe(7);
  expect(await restorePurchases()).toBe(true);
  expect(premium.get().entitlement).toEqual(entitlement);
});

test('offline, the local store refuses and the cache stays', async () => {
  await subscribe('yearly');
  const cached = premium.get();
  network.isConnected = false;
  await expect(subscribe('weekly')).rejects.toThrow('Store unavailable, try again.');
  await expect(restorePurchases()).rejects.toThrow('Store unavailable, try again.');
  await restart();
  expect(premium.get()).toEqual(cached);
});
