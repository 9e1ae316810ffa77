import { act, screen, waitFor } from '@testing-library/react-native';
import { documents } from '../../stores/library';
import { choose } from '../../stores/overlays';
import { openApp, see, tap } from '../support/app';

jest.mock('../../screens/folders/FoldersScreen', () => ({
  FoldersScreen() {
    throw new TypeError('undefined is not a function');
  },
}));

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['a screen', () => tap('Folders')],
  ['a tab', () => act(() => documents.useStore.setState({ records: [null] }))],
  ['a dialog', () => act(() => void choose({ title: 'Broken', options: null }))],
])('%s that cannot be drawn offers a way home', async (_, breakIt) => {
  await openApp();
  await breakIt();
  await see('This screen could not be shown');
  expect(screen.queryByText(/undefined|null/)).not.toBeOnTheScreen();
  await act(documents.load);
  await tap('Go to Home');
  await see('No documents yet');
  await waitFor(() => expect(screen.queryByText('This screen could not be shown')).not.toBeOnTheScreen());
  await tap('Add');
  await screen.findByRole('button', { name: /Cleanup$/ });
});
