import sharp from 'sharp';
import { strings } from '../../../locales';
import { button } from './controls';

const words = strings.cleanup;
const PHOTOS_PATH = '/stand-in-photos/';
const DEFAULTS = { isVideo: false, isFavorite: false, durationMs: 0, modifiedAt: 1 };

/**
 * Options that open Cleanup on a stand-in library of `{ name, bytes, takenAt, ...other asset fields }`.
 * `reads` collects the name of each file that the app reads, as opposed to showing it.
 */
export function withPhotoLibrary(files, { access = 'all', reads = [] } = {}) {
  async function before(page) {
    const assets = [];
    for (const [index, { bytes, ...fields }] of files.entries()) {
      const { autoOrient } = await sharp(bytes).metadata();
      const id = `${PHOTOS_PATH}${index}`;
      assets.push({ id, ...autoOrient, ...DEFAULTS, takenAt: Date.UTC(2026, 0, 1 + index), ...fields });
    }
    await page.route(`**${PHOTOS_PATH}*`, (route) => {
      const file = files[route.request().url().split('/').pop()];
      if (route.request().resourceType() === 'fetch') reads.push(file.name);
      return route.fulfill({ body: file.bytes });
    });
    await page.addInitScript(
      (library) => {
        for (const asset of library.assets) asset.id = location.origin + asset.id;
        globalThis.photoLibraryStandIn = library;
      },
      { access, assets },
    );
  }
  return { standIns: true, path: '/cleanup', before };
}

export function cleanupPage(page) {
  const group = (kind) => page.getByRole('button', { name: words.groups[kind] });
  const tiles = page.getByRole('checkbox');
  return {
    group,
    tiles,
    tile: (name) => page.getByRole('checkbox', { name: `${name}, ` }),
    view: (name) => button(page, words.view(name)).click(),
    /** An empty group is no button. */
    countIn: async (kind) => Number((await group(kind).allInnerTexts()).join().match(/(\d+) item/)?.[1] ?? 0),
    /** Starts the first scan and waits for its end. */
    async scan() {
      await button(page, words.scan).click();
      await button(page, words.scanAgain).waitFor({ timeout: 0 });
    },
    /** Deletes the selection, and answers the confirmation with 'accept' or 'dismiss'. */
    async deleteSelected(answer) {
      const asked = page.waitForEvent('dialog').then((dialog) => dialog[answer]());
      await Promise.all([asked, page.getByRole('button', { name: strings.common.delete }).click()]);
    },
    namesInLibrary: () => page.evaluate(() => globalThis.photoLibraryStandIn.assets.map(({ name }) => name)),
  };
}
