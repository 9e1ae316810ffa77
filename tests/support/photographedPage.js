import { deskPhoto, pictureOf } from './deskPhotos';
import { drawPage } from './pageImages';

// A margin around the coloured corner, and print bold enough for a small photo, leave no doubt about the page.
const LINES = Array.from({ length: 14 }, (_, line) => `M120 ${320 + 72 * line}H880`).join('');
const DRAWING = `<path d="M0 210V0H210" fill="none" stroke="#f4f2ee" stroke-width="60"/>
  <rect y="220" width="1000" height="1200" fill="#f4f2ee"/>
  <path d="${LINES}" stroke="#222" stroke-width="22" stroke-dasharray="7 12 7 12 7 30"/>`;

/** `{ jpeg, corners }` of a page of `drawPage` lying askew on a dark desk. */
export async function photographedPage(color) {
  const picture = await pictureOf(await drawPage({ color, drawing: DRAWING }));
  return deskPhoto([{ picture, turn: 8, tilt: 15, axis: 30 }], { desk: 'dark', seed: 2 });
}

export const photosOf = (...colors) =>
  Promise.all(
    colors.map(async (color) => ({ name: `${color}.jpg`, bytes: (await photographedPage(color)).jpeg })),
  );

/** What `cornerMarks` gives for such a photo when it is whole. */
export const DESK = 'black top left,black top right,black bottom right,black bottom left';
