import path from 'node:path';
import { act, cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { device, powerOn } from './device';
import { touch, whyOutOfReach } from './finger';
import { READING_OFF_ENTRY } from './readingOff';

// The router's own renderRouter forces fake timers, under which real files and images never finish.

configure({ asyncUtilTimeout: 40_000 });
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

/** A test that wants text recognition stores a `readingLanguage` before it opens the app. */
function turnReadingOffUnlessChosen() {
  const [key, off] = READING_OFF_ENTRY;
  const stored = JSON.parse(device.records.get(key) ?? off);
  if (!stored.record) return;
  const text = JSON.stringify({ ...stored, record: { ...JSON.parse(off).record, ...stored.record } });
  for (const records of [device.records, device.savedRecords]) records.set(key, text);
}

/** Launches the app, and waits for Home or for another text. */
export async function openApp(firstText = 'Library') {
  turnReadingOffUnlessChosen();
  device.isLaunching = true;
  await render(<ExpoRoot context={getMockContext(path.join(__dirname, '../../app'))} location="/" />);
  device.isLaunching = false;
  await screen.findByText(firstText);
}

/** Kills the app and launches it again. */
export async function restartApp(meanwhile) {
  await cleanup();
  meanwhile?.();
  powerOn();
  await openApp();
}

/** Tabs are native on iOS and cannot be pressed here. */
export const goTo = (href) => act(() => router.navigate(href));

function withTextsOnScreen(error) {
  const texts = screen.queryAllByText(/./).flatMap(({ children }) => children);
  error.message += `\nOn screen: ${texts.filter((text) => typeof text === 'string').join(' | ')}`;
  return error;
}

/** Waits until a finger can press the control, then presses it. Does not wait for what that starts. */
export async function tap(name, role = 'button', touchOptions) {
  function findInReach() {
    // A `getBy` that fails prints the whole screen, which is too slow to do at every try.
    const control = screen.queryByRole(role, { name, disabled: false });
    const obstacle = control ? whyOutOfReach(control) : 'it is missing, hidden or disabled';
    if (obstacle) throw new Error(`A finger cannot press the ${role} ${name}: ${obstacle}.`);
    return control;
  }
  const control = await waitFor(findInReach, { onTimeout: withTextsOnScreen });
  await act(async () => touch(control, touchOptions));
}

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const see = (text) => screen.findByText(text);

/** From Page review. Gives the `{ name, bytes }` that Share delivers. */
export async function saveAndShare(button = 'Save') {
  await tap(button);
  await tap('Share / Export');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  return device.shared.pop();
}

/** Nothing is laid out in these tests, so this gives a size to the nearest view around one that asks for it. */
export const layOut = (view, layout) =>
  view.props.onLayout ? fireEvent(view, 'layout', { nativeEvent: { layout } }) : layOut(view.parent, layout);
