import { screen, waitFor } from '@testing-library/react-native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { restorePurchases, subscribe } from '../../jobs/premium/subscription';
import { premium } from '../../stores/premium';
import { network } from '../fakes/expo-network';
import { goTo, openApp, see, tap } from '../support/app';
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

test('Yearly replaces a running Weekly, but not the other way round', async () => {
  await subscribe('weekly');
  await subscribe('yearly');
  const { entitlement } = premium.get();
  expect(entitlement.plan).toBe('yearly');
  await subscribe('weekly');
  expect(premium.get().entitlement).toEqual(entitlement);
});

test('"Store unavailable" goes once a plan is bought, and that plan is not sold again', async () => {
  network.isConnected = false;
  await openApp();
  await goTo('/settings');
  await tap('Restore purchases');
  await see('Store unavailable, try again.');
  network.isConnected = true;
  await tap(/Get Premium/);
  await tap('Subscribe');
  await see(/^Yearly plan, until/);
  await waitFor(() => expect(screen.queryByText('Sheaf Premium')).not.toBeOnTheScreen());
  expect(screen.queryByText('Store unavailable, try again.')).not.toBeOnTheScreen();

  await goTo('/paywall');
  await tap(/^Weekly/, 'radio');
  await see('You already have the Yearly plan.');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});
