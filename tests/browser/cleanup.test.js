import { formatSize } from '../../lib/format';
import { photoJpeg } from '../support/photos';
import { cleanupPage, withPhotoLibrary } from './pages/cleanup';
import { goBack } from './pages/controls';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('a browser says that it has no photo library', async ({ launch }) => {
  const { page } = await launch({ path: '/cleanup' });
  await expect(page.getByText('A browser has no access to your photo library.')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 10: one of two identical photos is deleted, and the freed bytes are shown', async ({
  launch,
}) => {
  const bytes = await photoJpeg(1);
  const { page } = await launch(
    withPhotoLibrary([
      { name: 'garden.jpg', bytes },
      { name: 'garden copy.jpg', bytes },
    ]),
  );
  const cleanup = cleanupPage(page);
  await cleanup.scan();
  await expect(cleanup.group('duplicate')).toContainText(`2 items · ${formatSize(2 * bytes.length)}`);
  await expectAccessible(page);

  await cleanup.group('duplicate').click();
  await expect(cleanup.tiles).toHaveCount(2);
  await cleanup.tile('garden copy.jpg').click();
  await expectAccessible(page);
  await cleanup.view('garden.jpg');
  await expect(page.getByRole('img', { name: 'garden.jpg' })).toBeVisible();
  await expectAccessible(page);
  await goBack(page);

  await cleanup.deleteSelected('dismiss');
  expect(await cleanup.namesInLibrary()).toHaveLength(2);
  await cleanup.deleteSelected('accept');
  await expect(page.getByText(`${formatSize(bytes.length)} freed`)).toBeVisible();
  expect(await cleanup.namesInLibrary()).toEqual(['garden.jpg']);
});
