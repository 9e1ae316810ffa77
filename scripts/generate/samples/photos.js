const path = require('node:path');
const { deskPhoto } = require('../../../tests/support/deskPhotos');
const { ROOT } = require('../../support/commands');
const { drawLeasePage } = require('./lease');

const SHOTS = [
  { pose: { turn: -7, tilt: 20, axis: 12, fill: 0.86 }, scene: { seed: 12, shade: 0.3 } },
  { pose: { turn: 9, tilt: 16, axis: -25, fill: 0.87 }, scene: { seed: 12, shade: 0.2 } },
  { pose: { turn: -3, tilt: 24, axis: -8, fill: 0.85 }, scene: { seed: 12, shade: 0.35 } },
];

const SAMPLE_FOLDER = path.join(ROOT, 'web/vendor/samples');
const SAMPLE_NAMES = SHOTS.map((_, index) => `lease-${index + 1}.jpg`);

/** A page of the lease as a phone would see it on a desk: `{ jpeg, corners }`. */
function samplePhoto(index) {
  const { pose, scene } = SHOTS[index];
  const page = drawLeasePage(index + 1);
  const picture = page.getContext('2d').getImageData(0, 0, page.width, page.height);
  return deskPhoto([{ picture, ...pose }], { desk: 'wood', width: 1800, height: 2400, blur: 0.7, ...scene });
}

module.exports = { SAMPLE_FOLDER, SAMPLE_NAMES, samplePhoto };
