import path from 'node:path';
import { sourcesOf } from '../../scripts/support/sourceMaps';
import { filesUnder } from '../../scripts/support/stamps';
import { expect, test } from './support/test';

const BUILD = 'build/web';
const LOADED_ON_FIRST_USE = {
  'pdf-lib': /node_modules\/pdf-lib\//,
  fontkit: /node_modules\/@pdf-lib\/fontkit\//,
  'pdf.js': /node_modules\/pdfjs-dist\/|^generated\/pdfjs/,
  Skia: /node_modules\/(@shopify\/react-native-skia|canvaskit-wasm)\/.*\.js$/,
};

function heavyLibrariesIn(scripts) {
  const sources = scripts.flatMap((script) => sourcesOf(path.join(__dirname, '../..', script)));
  return Object.keys(LOADED_ON_FIRST_USE).filter((name) =>
    sources.some((source) => LOADED_ON_FIRST_USE[name].test(source)),
  );
}

test('launch fetches no PDF or image library', async ({ launch }) => {
  const fetched = [];
  const { page } = await launch({
    before: (blank) => blank.on('request', (request) => fetched.push(new URL(request.url()).pathname)),
  });
  await expect(page.getByText('No documents yet')).toBeVisible();
  await page.waitForLoadState('networkidle');

  const isScript = (file) => file.endsWith('.js');
  const everyScript = filesUnder(`${BUILD}/_expo`).filter(isScript);
  expect(heavyLibrariesIn(everyScript)).toEqual(Object.keys(LOADED_ON_FIRST_USE));
  expect(heavyLibrariesIn(fetched.filter(isScript).map((script) => BUILD + script))).toEqual([]);
  expect(fetched.filter((file) => file.endsWith('.wasm'))).toEqual([]);
});
