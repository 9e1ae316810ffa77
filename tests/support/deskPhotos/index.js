// Photographs of sheets on a desk, through a pinhole camera, so that their corners are known.
import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { randomNumbers } from '../pageImages';
import { DESKS, oval } from './desks';

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Gives `between(least, most)`, whose numbers the seed decides. */
export function chance(seed) {
  const random = randomNumbers(Math.imul(seed, 0x9e3779b1) >>> 3);
  return (least, most) => least + (most - least) * random();
}

/** A sharp pipeline as the engine holds a picture. */
export async function pictureOf(image) {
  const { data, info } = await image
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height, channels: 4 };
}

export const imageOf = ({ data, ...raw }) => sharp(Buffer.from(data), { raw });

function spin([x, y, z], degrees) {
  const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
  return [x * cos - y * sin, x * sin + y * cos, z];
}

/**
 * From fractions of a sheet to pixels. The sheet is turned by `turn` degrees and tilted by `tilt` about an
 * axis at `axis`. It spans `fill` of the frame, and is then moved to `at`. `focal` is in diagonals.
 */
function cameraFor(
  { picture, turn = 0, tilt = 0, axis = 0, fill = 0.8, at = [0.5, 0.5], focal = 0.62 },
  frame,
) {
  const lens = focal * Math.hypot(...frame);
  const seenFrom = (distance) => (u, v) => {
    const [x, y] = spin([(u - 0.5) * picture.width, (v - 0.5) * picture.height, 0], turn - axis);
    const point = spin([x, y * Math.cos(radians(tilt)), -y * Math.sin(radians(tilt))], axis);
    const sideways = (side, part) => lens * point[part] + (at[part] - 0.5) * side * distance;
    return frame.map((side, part) => side / 2 + sideways(side, part) / (distance + point[2]));
  };
  const fits = (corner) =>
    corner.every((place, part) => Math.abs(place / frame[part] - at[part]) <= fill / 2);
  let distance = Math.max(picture.width, picture.height) / 2;
  while (!cornersBy(seenFrom(distance)).every(fits)) distance *= 1.01;
  return seenFrom(distance);
}

const cornersBy = (camera) => [camera(0, 0), camera(1, 0), camera(1, 1), camera(0, 1)];

/** The corners of a sheet in a pose, as fractions of the frame. */
export const cornersSeen = (pose, { width, height }) =>
  cornersBy(cameraFor(pose, [width, height])).map(([x, y]) => [x / width, y / height]);

function trace(context, corners) {
  context.beginPath();
  for (const corner of corners) context.lineTo(...corner);
}

const TILES = 24;

/** A canvas has no perspective, so the sheet is drawn in small tiles that overlap. */
function drawSheet(context, { data, width, height }, camera, shadow) {
  const pixels = context.createImageData(width, height);
  pixels.data.set(data);
  context.save();
  trace(context, cornersBy(camera));
  Object.assign(context, {
    shadowColor: `rgba(0,0,0,${shadow})`,
    shadowBlur: 8,
    shadowOffsetX: 2,
    shadowOffsetY: 3,
  });
  context.fillStyle = '#ddd';
  context.fill();
  context.clip();
  Object.assign(context, { shadowColor: 'transparent', fillStyle: context.createPattern(pixels, 'repeat') });
  for (let tile = 0; tile < TILES ** 2; tile++) {
    const [u, v] = [(tile % TILES) / TILES, Math.floor(tile / TILES) / TILES];
    const origin = camera(u, v);
    const stride = (to, side) => to.map((place, part) => ((place - origin[part]) * TILES) / side);
    context.setTransform(
      ...stride(camera(u + 1 / TILES, v), width),
      ...stride(camera(u, v + 1 / TILES), height),
      ...origin,
    );
    context.translate(-u * width, -v * height);
    context.fillRect(u * width - 4, v * height - 4, width / TILES + 8, height / TILES + 8);
  }
  context.restore();
}

function drawThumb(context, camera, between) {
  const [side, place] = [Math.round(between(0, 1)), between(0.2, 0.9)];
  const [[x, y], [inX, inY]] = [camera(side, place), camera(0.5, place)];
  const length = Math.max(context.canvas.width, context.canvas.height) * 0.09;
  const angle = Math.atan2(y - inY, x - inX) + between(-0.5, 0.5);
  const middle = [x + 0.5 * length * Math.cos(angle), y + 0.5 * length * Math.sin(angle)];
  oval(context, '#c98f72', ...middle, length, length * 0.36, angle);
}

/** Uneven, tinted light, a `shade` (0 to 1) over one part of the frame, and a sensor's noise. */
function light({ data, width, height }, shade, between) {
  const [level, warmth, noise] = [between(0.72, 1), between(-0.06, 0.1), between(2, 8)];
  const [slopeX, slopeY, vignette] = [between(-0.2, 0.2), between(-0.2, 0.2), between(0, 0.4)];
  const [[acrossX, acrossY], offset, softness] = [
    spin([1, 0], between(0, 360)),
    between(-0.2, 0.2),
    between(0.008, 0.1),
  ];
  for (let at = 0; at < width * height; at++) {
    const x = (at % width) / width - 0.5;
    const y = at / width / height - 0.5;
    const shaded = Math.min(1, Math.max(0, (x * acrossX + y * acrossY - offset) / softness));
    const lit = level * (1 + slopeX * x + slopeY * y - vignette * (x * x + y * y)) * (1 - shade * shaded);
    const grain = between(-noise, noise);
    for (let part = 0; part < 3; part++)
      data[at * 4 + part] = data[at * 4 + part] * lit * (1 + warmth * (1 - part)) + grain;
  }
}

/**
 * A photograph of `sheets`, each a `picture` and its pose (see `cameraFor`). Gives the `jpeg`, and the
 * first sheet's `corners` as fractions of it.
 */
export async function deskPhoto(sheets, options = {}) {
  const { desk = 'wood', seed = 1, width = 480, height = 640, shade = 0, blur = 0.5, thumb } = options;
  const between = chance(seed);
  const context = createCanvas(width, height).getContext('2d');
  context.scale(Math.max(width, height) / 1000, Math.max(width, height) / 1000);
  DESKS[desk](context, between);
  context.resetTransform();
  const cameras = sheets.map((sheet) => cameraFor(sheet, [width, height]));
  sheets.forEach(({ picture }, at) => drawSheet(context, picture, cameras[at], between(0.05, 0.45)));
  if (thumb) drawThumb(context, cameras[0], between);
  const { data } = context.getImageData(0, 0, width, height);
  light({ data, width, height }, shade, between);
  return {
    jpeg: await imageOf({ data, width, height, channels: 4 })
      .removeAlpha()
      .blur(blur)
      .jpeg({ quality: 85 })
      .toBuffer(),
    corners: cornersSeen(sheets[0], { width, height }),
  };
}
