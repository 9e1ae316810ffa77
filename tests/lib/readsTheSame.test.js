import sharp from 'sharp';
import { readsTheSame } from '../../lib/likeness/readsTheSame';
import { figures, photoJpeg, receiptJpeg, sceneJpeg, shotOf, smallerCopy } from '../support/photos';

async function compare(pair) {
  const pictures = await Promise.all(pair);
  const grays = pictures.map(async (bytes) => {
    const { data, info } = await sharp(bytes).grayscale().raw().toBuffer({ resolveWithObject: true });
    return { data, ...info };
  });
  return readsTheSame(...(await Promise.all(grays)));
}

const captioned = (digits) => sceneJpeg(1, figures(digits, { x: 300, y: 300, size: 30, ink: 'black' }));
const signed = (digits) =>
  sceneJpeg(
    1,
    `<path d="M280 280h130v70H280" fill="white"/>${figures(digits, { x: 300, y: 300, size: 24 })}`,
  );
const walker = (x) => sceneJpeg(1, `<ellipse cx="${x}" cy="250" rx="70" ry="150" fill="#111"/>`);
const twoShots = (first, second) => [shotOf(first, 0), shotOf(second, 4)];
const FAINT = { ink: '#aaa' };
const SHORT = { lines: 0 };

test.each([
  ['a smaller copy', () => [sceneJpeg(1), smallerCopy(sceneJpeg(1), 180)]],
  ['a smaller copy of a soft photo', () => [photoJpeg(1), smallerCopy(photoJpeg(1), 160)]],
  ['a smaller copy with a caption', () => [captioned('163'), smallerCopy(captioned('163'), 360)]],
  ['a brighter copy', () => [photoJpeg(1), photoJpeg(1, { brightness: 1.08, quality: 60 })]],
  ['a burst', () => twoShots(sceneJpeg(1), sceneJpeg(1))],
  ['a burst of a soft scene', () => twoShots(photoJpeg(1), photoJpeg(1))],
  ['a burst with a sign in it', () => twoShots(signed('163'), signed('163'))],
  ['a burst whose subject moves', () => twoShots(walker(300), walker(330))],
])('%s reads the same', async (_, makePair) => {
  expect(await compare(makePair())).toBe(true);
});

describe.each([
  ['a receipt', (digits) => receiptJpeg(digits)],
  ['a faint receipt', (digits) => receiptJpeg(digits, FAINT)],
  ['a ticket of one line', (digits) => receiptJpeg(digits, SHORT)],
  ['a sign in a scene', signed],
  ['a caption on a busy ground', captioned],
])('one other figure on %s is noticed', (_, draw) => {
  test.each([
    ['in the same frame', (first, second) => [first, second]],
    ['in a smaller copy', (first, second) => [first, smallerCopy(second, 360)]],
    ['in a second shot', twoShots],
  ])('%s', async (__, pairOf) => {
    expect(await compare(pairOf(draw('163'), draw('168')))).toBe(false);
  });
});
