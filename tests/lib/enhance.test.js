import { meanOf } from '../../lib/numbers';
import { enhance } from '../../lib/picture/enhance';
import { evenLight } from '../../lib/picture/evenLight';
import { toGray } from '../../lib/pixels/gray';
import { resize } from '../../lib/pixels/resize';
import { colorIn, litPage, patch, shadesIn, shadow } from '../support/litPages';

const MARGINS = [
  [10, 300, 70, 1400],
  [930, 20, 990, 1400],
  [10, 1350, 990, 1400],
];
const LAMP = [1, 0.9, 0.7];

const photograph = ([left, top, right, bottom]) =>
  `<svg x="${left}" y="${top}" width="${right - left}" height="${bottom - top}" viewBox="0 0 10 10" preserveAspectRatio="none">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#58c"/><stop offset="1" stop-color="#ccc"/></linearGradient>
    <rect width="10" height="4" fill="url(#sky)"/><rect y="4" width="10" height="6" fill="#473"/>
    <path d="M2 6 5 2 8 6" fill="#777"/></svg>`;

const distance = (one, other) => Math.max(...one.map((shade, channel) => Math.abs(shade - other[channel])));

function meanDifference(one, other, box) {
  const others = shadesIn(other, box);
  return meanOf(shadesIn(one, box).map((shade, at) => Math.abs(shade - others[at])));
}

test.each([
  ['a soft shadow under a lamp', { light: shadow(0.45, 150), cast: LAMP }],
  ['a hard shadow in blue daylight', { light: shadow(0.5), cast: [0.7, 0.85, 1] }],
  ['a deep shadow', { light: shadow(0.18, 10) }],
])('paper is white on both sides of %s, and ink is no paler than in even light', async (_, page) => {
  const [result, even] = [enhance(await litPage({ ...page, noise: 4 })), await litPage({})];
  for (const margin of MARGINS) expect(Math.min(...colorIn(result, margin))).toBeGreaterThan(250);
  for (const half of [
    [90, 300, 350, 1300],
    [650, 300, 910, 1300],
  ]) {
    const before = shadesIn(even, half);
    expect(meanOf(shadesIn(result, half).filter((_, at) => before[at] < 60))).toBeLessThan(40);
  }
});

test('a signature, a stamp, highlighter, pencil and a photograph keep their colours in a shadow', async () => {
  const marks = [
    [[700, 400, 900, 404], '#2a44b0'],
    [[700, 440, 900, 446], '#d66'],
    [[700, 480, 900, 500], '#f4f060'],
    [[700, 540, 900, 620], '#f4f080'],
  ];
  const pencil = [700, 660, 900, 662];
  const drawing =
    patch([0, 360, 1000, 1100], 'white') +
    patch(pencil, '#bbb') +
    marks.map((mark) => patch(...mark)).join('') +
    photograph([600, 720, 900, 1020]);
  const original = await litPage({ drawing });
  const result = enhance(await litPage({ drawing, light: shadow(0.45, 60), cast: LAMP, noise: 2 }));
  const inPhotograph = [
    [620, 730, 680, 750],
    [620, 820, 660, 835],
    [730, 850, 770, 890],
    [620, 940, 880, 1000],
  ];
  const isChanged = (box) => distance(colorIn(result, box), colorIn(original, box)) > 20;
  expect([...marks.map(([box]) => box), ...inPhotograph].filter(isChanged)).toEqual([]);
  // Pencil gets a little firmer, as all strokes do, but stays light grey.
  expect(distance(colorIn(result, pencil), [165, 165, 165])).toBeLessThan(22);
});

test('a photograph that fills the picture is not mistaken for paper', async () => {
  const original = await litPage({
    drawing: photograph([0, 0, 1000, 1414]) + patch([800, 100, 810, 110], 'white'),
    width: 500,
  });
  expect(meanDifference(enhance(original), original, [0, 0, 1000, 1414])).toBeLessThan(2);
});

test('a small picture comes out as a large one does', async () => {
  const large = await litPage({
    drawing: photograph([300, 500, 800, 900]),
    light: shadow(0.4, 80),
    cast: LAMP,
    width: 1600,
  });
  const small = resize(large, { width: 800, height: 1131 });
  const shown = [large, small].map((picture) => resize(enhance(picture), { width: 400, height: 566 }));
  expect(meanDifference(...shown, [0, 0, 1000, 1414])).toBeLessThan(4);
});

test('evenLight gives a grey page in a shadow the shades that it has without one', async () => {
  const pages = await Promise.all([litPage({}), litPage({ light: shadow(0.25, 20) })]);
  const [lit, shadowed] = pages.map((page) => evenLight(toGray(page)));
  expect(meanOf(shadesIn(shadowed, MARGINS[1]))).toBeGreaterThan(250);
  expect(meanDifference(lit, shadowed, [0, 220, 1000, 1414])).toBeLessThan(2);
});
