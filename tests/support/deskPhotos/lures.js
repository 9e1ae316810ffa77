// Pictures that hold a convincing rectangle which is not the page.
import sharp from 'sharp';
import { drawPage } from '../pageImages';
import { figures, sceneJpeg } from '../photos';
import { pictureOf } from '.';

const rect = (x, y, width, height, fill, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;

const lines = (x, y, count, ink, size = 16) =>
  Array.from({ length: count }, (_, row) =>
    figures('49205632781049205632781', { x, y: y + 2.2 * size * row, size, ink }),
  ).join('');

const RULED = 'stroke="#222" stroke-width="4"';
const BLANK = rect(0, 0, 1000, 1415, '#f4f2ee');
const rows = Array.from({ length: 8 }, (_, row) => rect(120, 420 + row * 80, 760, 80, '#f4f2ee', RULED));

const PRINTED = {
  table: rows.join('') + lines(150, 440, 17),
  frame: BLANK + rect(110, 190, 780, 1050, 'none', RULED) + lines(200, 300, 22) + lines(110, 100, 1),
  shadedBox: rect(130, 430, 740, 600, '#c9d6ea') + lines(200, 480, 14),
  whiteBox:
    rect(0, 0, 1000, 1415, '#b9cfa8') +
    lines(110, 90, 5) +
    rect(110, 330, 780, 850, '#fff') +
    lines(200, 400, 20),
  darkBand: rect(0, 0, 1000, 230, '#27303f') + lines(90, 70, 2, '#fff', 26),
  colorBands:
    rect(0, 0, 1000, 230, '#b5402a') +
    lines(90, 80, 2, '#fff') +
    rect(0, 1290, 1000, 125, '#7a5230') +
    lines(90, 1335, 1, '#fff'),
  sidebar: rect(0, 0, 300, 1415, '#33485c') + lines(30, 100, 20, '#fff', 11),
  fold: rect(0, 707, 1000, 708, '#000', 'opacity="0.16"'),
};

const SIZE = { width: 700, height: 990 };

/** Pages with something rectangular printed on them, by name. */
export async function luringPages() {
  const pages = {};
  for (const [name, drawing] of Object.entries(PRINTED))
    pages[name] = await pictureOf(await drawPage({ ...SIZE, drawing }));
  const input = await sharp(await sceneJpeg(1))
    .resize(540, 440)
    .toBuffer();
  return { ...pages, photo: await pictureOf((await drawPage(SIZE)).composite([{ input }])) };
}

const screen = (ground, ink, content) => rect(0, 0, 600, 1200, ground) + lines(30, 30, 1, ink) + content;

const SCREENS = {
  viewer: screen('#3a3d41', '#fff', rect(40, 200, 520, 735, '#fff') + lines(90, 260, 17)),
  bareViewer: rect(0, 0, 600, 1200, '#777') + rect(40, 200, 520, 735, '#fff') + lines(90, 260, 17),
  card: screen(
    '#e8eaf0',
    '#222',
    rect(40, 240, 520, 420, '#fff', 'rx="18"') + lines(80, 290, 9) + lines(40, 740, 6),
  ),
  dialog: screen(
    '#666',
    '#111',
    lines(30, 100, 28, '#111') + rect(70, 400, 460, 380, '#fff', 'rx="12"') + lines(110, 450, 8),
  ),
  scanOnBlack:
    rect(0, 0, 600, 1200, '#0c0c0c') +
    `<g transform="rotate(1.5 300 600)">${rect(35, 40, 530, 1110, '#fafafa')}${lines(90, 120, 26)}</g>`,
};

/** Screenshots, and a skewed scan with dark borders, by name. */
export async function luringScreens() {
  const screens = {};
  for (const [name, content] of Object.entries(SCREENS))
    screens[name] = await pictureOf(sharp(Buffer.from(`<svg width="600" height="1200">${content}</svg>`)));
  return screens;
}
