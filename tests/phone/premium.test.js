import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { addToHistory } from '../../jobs/codes/addToHistory';
import { actionCounted } from '../../jobs/premium/freeActions';
import { entitlementUntil, NO_ENTITLEMENT } from '../../lib/premium/allowance';
import { codes } from '../../stores/codes';
import { commit } from '../../stores/commit';
import { premium } from '../../stores/premium';
import { settings } from '../../stores/settings';
import { goTo, restartApp, see, tap } from '../support/app';
import { coloredPages } from '../support/pageImages';
import { restart } from '../support/restart';
import { addScannedDocument } from '../support/scannedDocument';

jest.mock('../../services/billing', () => require('../standIns/billing'));

const setStore = (state) => (globalThis.billingStandIn = state);
const paywall = () => screen.queryByRole('heading', { name: 'Sheaf Premium' });

beforeEach(async () => {
  setStore({});
  await restart();
});

async function launchAt(href) {
  await restartApp();
  await goTo(href);
}

async function openDocumentWithNoActionsLeft() {
  const { id } = await addScannedDocument(await coloredPages('red'));
  for (let used = 0; used < 3; used++) await commit(...actionCounted());
  await launchAt(`/document/${id}`);
}

test('acceptance 6: after three actions today, Compress opens the Paywall', async () => {
  await openDocumentWithNoActionsLeft();
  await tap('Compress');
  await see(/You have used today’s 3 free/);
  await see(/No real store is connected/);
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  await tap('Close');
  await waitFor(() => expect(paywall()).not.toBeOnTheScreen());
  expect(screen.queryByLabelText('Compression level')).not.toBeOnTheScreen();
});

test('a cancelled or failed purchase changes nothing, and a good one carries on with what was tapped', async () => {
  await openDocumentWithNoActionsLeft();
  await tap('Watermark');
  await tap(/^Weekly/, 'radio');
  setStore({ result: 'cancelled' });
  await tap('Subscribe');
  setStore({ result: 'offline' });
  await tap('Subscribe');
  await see('Store unavailable, try again.');
  expect(premium.get().entitlement).toEqual(NO_ENTITLEMENT);

  setStore({ result: 'success' });
  await tap('Subscribe');
  await screen.findByLabelText('Watermark text');
  expect(premium.get().entitlement).toMatchObject({ active: true, plan: 'weekly' });
  expect(screen.queryByText(/free actions left/)).not.toBeOnTheScreen();
});

test('acceptance 11: Restore says the store is unavailable offline, and activates Premium online', async () => {
  setStore({ result: 'offline', plan: 'yearly' });
  await launchAt('/paywall');
  await tap('Restore');
  await see('Store unavailable, try again.');
  expect(premium.get().entitlement.active).toBe(false);

  setStore({ result: 'success', plan: 'yearly' });
  await tap('Restore');
  await waitFor(() => expect(paywall()).not.toBeOnTheScreen());
  expect(premium.get().entitlement).toMatchObject({ active: true, plan: 'yearly' });
});

test('Restore in Settings says when there is no subscription', async () => {
  await launchAt('/settings');
  await tap('Restore purchases');
  await see('No subscription was found to restore.');
  await see('Free plan');
});

test('Settings shows an expiry when it is opened again', async () => {
  const entitlement = entitlementUntil('weekly', new Date(Date.now() + 3_600_000));
  await premium.update({ entitlement });
  setStore({ result: 'offline' });
  await launchAt('/settings');
  await see(/^Weekly plan, until/);
  await goTo('/');
  // As time passing would: no store hears of it.
  premium.get().entitlement.expiresAt = new Date(0).toISOString();
  await goTo('/settings');
  await see('Free plan');
});

test('Settings follows an expiry and midnight while it stays open', async () => {
  await launchAt('/settings');
  await see('Free plan');
  jest.useFakeTimers({ now: new Date(2031, 4, 5, 23, 58), advanceTimers: true });
  try {
    await act(() => commit(...actionCounted()));
    await act(() =>
      premium.update({ entitlement: entitlementUntil('weekly', new Date(2031, 4, 5, 23, 59)) }),
    );
    expect(screen.getByText(/^Weekly plan, until/)).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTime(61_000));
    expect(screen.getByText('2 of 3 free actions left today')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTime(61_000));
    expect(screen.getByText('3 of 3 free actions left today')).toBeOnTheScreen();
  } finally {
    jest.useRealTimers();
  }
});

test('offline, the cached Entitlement holds until it expires; online, a renewal is picked up', async () => {
  const relaunchWith = async (hoursLeft) => {
    await cleanup();
    await premium.update({
      entitlement: entitlementUntil('weekly', new Date(Date.now() + hoursLeft * 3_600_000)),
    });
    await launchAt('/settings');
  };
  setStore({ result: 'offline' });
  await relaunchWith(1);
  await see(/^Weekly plan, until/);
  await relaunchWith(-1);
  await see('Free plan');
  setStore({ plan: 'weekly' });
  await relaunchWith(-1);
  await see(/^Weekly plan, until/);
});

test('the defaults are kept over a restart, and the language list opens at the chosen one', async () => {
  await launchAt('/settings');
  for (const [row, choice] of [
    [/^Scan filter/, 'Grayscale'],
    [/^Compression level/, /^Strong/],
    [/^Transcription language/, /^German/],
  ]) {
    await tap(row);
    await tap(choice, 'radio');
  }
  await tap(/^Transcription language/);
  expect((await screen.findAllByRole('radio'))[0]).toHaveTextContent(/^German/);
  await tap('Close');
  await restartApp();
  expect(settings.get()).toMatchObject({ scanFilter: 'gray', compressionLevel: 'strong', language: 'de-DE' });
});

test('Clear history asks first, and is off when there is none', async () => {
  await addToHistory({ value: 'https://example.com', format: 'qr' }, 'scanned');
  await launchAt('/settings');
  await tap(/^Clear history/);
  await tap('Cancel');
  expect(codes.all()).toHaveLength(1);
  await tap(/^Clear history/);
  await tap('Clear');
  await see('History cleared');
  expect(codes.all()).toEqual([]);
  expect(screen.getByRole('button', { name: /^Clear history/ })).toBeDisabled();
});
