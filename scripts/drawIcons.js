// Draws the icons in assets/, which are committed: `node scripts/drawIcons.js` after a change here.
const path = require('node:path');
const sharp = require('sharp');
const { ROOT, main } = require('./support/commands');

const BLUE = '#006ADE';
const SIDE = 1024;
const CENTRE = SIDE / 2;

const PAGE = 'M362 222H602L702 322V742Q702 782 662 782H362Q322 782 322 742V262Q322 222 362 222Z';
const FOLD = 'M602 222L702 322H632Q602 322 602 292Z';
const LINES = 'M394 400H530M394 486H630M394 572H630M394 658H570';

/** Three pages fanned out from their foot. `gap` outlines each, for a mark in one colour. */
function sheaf({ back, middle, front, fold, ink, gap = 'none' }) {
  const page = (fill, angle, drop) =>
    `<g transform="rotate(${angle} 512 900) translate(0 ${drop})">
      <path d="${PAGE}" fill="none" stroke="${gap}" stroke-width="36" stroke-linejoin="round"/>
      <path d="${PAGE}" fill="${fill}"/>
    </g>`;
  return `<g transform="translate(52 -14)">
    ${page(back, -18, 8)}${page(middle, -6, 16)}${page(front, 7, 0)}
    <g transform="rotate(7 512 900)">
      <path d="${FOLD}" fill="${fold}"/>
      <path d="${LINES}" stroke="${ink}" stroke-width="34" stroke-linecap="round"/>
    </g>
  </g>`;
}

const scaled = (scale, drawing) =>
  `<g transform="translate(${CENTRE} ${CENTRE}) scale(${scale}) translate(-${CENTRE} -${CENTRE})">${drawing}</g>`;
const ground = (radius) => `<rect width="${SIDE}" height="${SIDE}" rx="${radius}" fill="${BLUE}"/>`;

const MARK = sheaf({ back: '#6FB0F7', middle: '#B5D6FC', front: '#FFFFFF', fold: '#B5D6FC', ink: BLUE });
const STENCIL = sheaf({
  back: '#FFF',
  middle: '#FFF',
  front: '#FFF',
  fold: '#FFF',
  ink: '#000',
  gap: '#000',
});
const SILHOUETTE = `<mask id="m">${STENCIL}</mask><rect width="${SIDE}" height="${SIDE}" fill="#FFF" mask="url(#m)"/>`;
// Android may cut an adaptive icon down to a circle 61 % as wide.
const ADAPTIVE_SCALE = 0.66;

const ICONS = [
  { name: 'icon', size: 1024, drawing: ground(0) + scaled(1.08, MARK), opaque: true },
  { name: 'adaptive-icon', size: 1024, drawing: scaled(ADAPTIVE_SCALE, MARK) },
  { name: 'monochrome-icon', size: 1024, drawing: scaled(ADAPTIVE_SCALE, SILHOUETTE) },
  { name: 'splash-icon', size: 512, drawing: ground(230) + scaled(1.08, MARK) },
  { name: 'favicon', size: 96, drawing: ground(230) + scaled(1.25, MARK) },
];

main(async () => {
  for (const { name, size, drawing, opaque } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${drawing}</svg>`;
    const image = sharp(Buffer.from(svg)).resize(size);
    // The App Store refuses an icon with an alpha channel.
    await (opaque ? image.removeAlpha() : image).png().toFile(path.join(ROOT, 'assets', `${name}.png`));
  }
});
