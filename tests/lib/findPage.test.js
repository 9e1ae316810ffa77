import sharp from 'sharp';
import { pageIn } from '../../lib/findPage/pageIn';
import { cornersSeen, deskPhoto, pictureOf } from '../support/deskPhotos';
import { luringPages, luringScreens } from '../support/deskPhotos/lures';
import { overlapOf, withinFrame } from '../support/deskPhotos/overlap';
import { drawPage } from '../support/pageImages';
import { sceneJpeg } from '../support/photos';

const FRAME = { width: 600, height: 800 };
const POSE = { turn: 9, tilt: 22, axis: 30 };

let picture;
beforeAll(async () => {
  picture = await pictureOf(await drawPage({ width: 700, height: 990 }));
});

async function search(sheets, scene) {
  const { jpeg } = await deskPhoto(sheets, { ...FRAME, ...scene });
  return pageIn(await pictureOf(sharp(jpeg)));
}

/** The least share of any sheet that is left once the app has cropped, or not, by itself. */
async function shareKept(sheets, scene) {
  const found = await search(sheets, scene);
  const keptOf = (sheet) => overlapOf(found.corners, withinFrame(cornersSeen(sheet, FRAME))).kept;
  return found?.isSure ? Math.min(...sheets.map(keptOf)) : 1;
}

test.each([
  { desk: 'wood', shade: 0.4 },
  { desk: 'cloth', blur: 1.5 },
  { desk: 'white' },
  { desk: 'dark', thumb: true },
])('a page on a $desk desk is found, and cropped unasked', async (scene) => {
  const sheet = { picture, ...POSE };
  const { corners, doubt } = await search([sheet], scene);
  expect(overlapOf(corners, cornersSeen(sheet, FRAME)).iou).toBeGreaterThan(0.97);
  expect(doubt).toBeUndefined();
});

test('flat scans, screenshots and pictures of other things stay whole', async () => {
  const scene = await pictureOf(sharp(await sceneJpeg(2)));
  const pictures = Object.entries({ ...(await luringPages()), ...(await luringScreens()), scene });
  expect(pictures.filter(([, flat]) => pageIn(flat)?.isSure).map(([name]) => name)).toEqual([]);
});

test.each([
  { desk: 'cloth', fill: 0.8 },
  { desk: 'white', fill: 1.2 },
])('a box, band or fold on a page that fills $fill of the frame is not taken for it', async (scene) => {
  const cut = [];
  for (const [name, lure] of Object.entries(await luringPages())) {
    if ((await shareKept([{ picture: lure, ...POSE, fill: scene.fill }], scene)) < 0.99) cut.push(name);
  }
  expect(cut).toEqual([]);
});

test('a last line that runs along the edge of a sheet on white is not cut through', async () => {
  const dense = await drawPage({ width: 700, height: 990 }).then((page) => page.png().toBuffer());
  const edgeToEdge = await pictureOf(sharp(dense).extract({ left: 70, top: 200, width: 480, height: 680 }));
  for (const seed of [1, 2, 3]) {
    const sheet = { picture: edgeToEdge, ...POSE, turn: 10 * seed, fill: 0.6 };
    expect(await shareKept([sheet], { desk: 'white', seed })).toBeGreaterThan(0.99);
  }
});

test.each([0, 0.5])('a second sheet, in a shade of %d, is not cropped away', async (shade) => {
  const sheets = [0.27, 0.73].map((x, at) => ({ picture, at: [x, 0.5], fill: 0.4, turn: 9 * at - 4 }));
  expect(await shareKept(sheets, { desk: 'wood', shade })).toBeGreaterThan(0.99);
});

test('a second sheet is not cropped away though its writing is too faint to see', async () => {
  const faint = await pictureOf((await drawPage({ width: 700, height: 990 })).linear(0.02, 150));
  const sheets = [faint, picture].map((sheet, at) => ({
    picture: sheet,
    at: [0.27 + 0.46 * at, 0.45 + 0.1 * at],
    fill: 0.31 + 0.07 * at,
    turn: 9 * at - 4,
  }));
  expect((await search(sheets, { desk: 'dark' })).doubt).toBe('rival');
});
