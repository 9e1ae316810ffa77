// How sheets, dialogs and toasts meet the keyboard and the system's ways of going back.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Platform, StyleSheet } from 'react-native';
import { scans } from 'react-native-document-scanner-plugin';
import { showToast } from '../../stores/overlays';
import { openApp, see, tap } from '../support/app';
import { coloredPages } from '../support/pageImages';

const hosts = (matches) => screen.container.queryAll(matches);
const topScreen = () => hosts((node) => node.type === 'RNSScreen').at(-1);

function keyboardRoomAround(node) {
  const style = StyleSheet.flatten(node.props.style) ?? {};
  return style.pointerEvents === 'box-none' && 'paddingBottom' in style
    ? node
    : keyboardRoomAround(node.parent);
}

afterEach(() => jest.spyOn(Keyboard, 'dismiss').mockRestore());

test('a sheet puts the keyboard away, holds its screen against a swipe, and closes on escape @android', async () => {
  scans.push(await coloredPages('red'));
  await openApp();
  await tap('Scan');
  await see('Review pages');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('Page 1 of 1');
  expect(dismiss).toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Page 1');
  expect(topScreen().props.gestureEnabled).toBe(false);

  const [sheet] = screen.container.queryAll(({ props }) => props.onAccessibilityEscape);
  expect(sheet.props).toMatchObject({ collapsable: false, accessibilityViewIsModal: true });
  await fireEvent(sheet, 'accessibilityEscape');
  await screen.findByRole('heading', { name: 'Review pages' });
  expect(topScreen().props.gestureEnabled).toBe(Platform.OS === 'ios');
});

test('a question goes with its screen', async () => {
  scans.push(await coloredPages('red'));
  await openApp();
  await tap('Scan');
  await tap('Save');
  await tap('Delete');
  await see(/cannot be undone/);
  await act(() => router.back());
  await see('Library');
  expect(screen.queryByText(/cannot be undone/)).toBeNull();
});

test('a toast and a dialog keep above a keyboard that was open before them @android', async () => {
  await openApp();
  await act(() => showToast({ title: 'Saved' }));
  const room = keyboardRoomAround(await see('Saved'));
  const layout = { y: 0, height: 800 };
  await act(() => room.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  const opening = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(opening, { endCoordinates: { screenY: 500, height: 300 } }));

  await tap('Folders');
  await tap('New folder');
  const field = await screen.findByLabelText('Folder name');
  await waitFor(() => expect(keyboardRoomAround(field)).toHaveStyle({ paddingBottom: 300 }));
});
