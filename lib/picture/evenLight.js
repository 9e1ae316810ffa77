import { grainOf } from './grain';
import { cellStarts, gridOf, highestWithin, lowestWithin, stretchedRows, withoutStrokes } from './grid';
import { paperLight } from './paperLight';

// Below this shade a camera records more noise than page.
const DIMMEST_LIGHT = 20;
// Where the light changes by this factor within three cells, cells are too coarse to follow it.
const HARD_EDGE = 1.2;
const TILE_CELLS = 8;
// Wiping out strokes leaves the peaks of the noise, which lie this many deviations above the paper.
const NOISE_PEAK = 2.5;

/** The factor that turns paper of this shade white. */
export const gainFor = (light) => 255 / Math.max(light, DIMMEST_LIGHT);

/** For each tile that a hard edge crosses, the cells of paper that it crosses there. */
function hardEdgeTiles(light, paper, { width, height }) {
  const [lowest, highest] = [lowestWithin(light, 1).values, highestWithin(light, 1).values];
  const [lefts, tops] = [cellStarts(light.columns, width), cellStarts(light.rows, height)];
  const tiles = new Map();
  for (let row = 0, cell = 0; row < light.rows; row++) {
    for (let column = 0; column < light.columns; column++, cell++) {
      if (!paper.values[cell] || gainFor(lowest[cell]) < HARD_EDGE * gainFor(highest[cell])) continue;
      const tile = Math.floor(row / TILE_CELLS) * light.columns + Math.floor(column / TILE_CELLS);
      if (!tiles.has(tile)) tiles.set(tile, []);
      const [left, right, top, bottom] = [lefts[column], lefts[column + 1], tops[row], tops[row + 1]];
      tiles.get(tile).push({ left, right, top, bottom, least: lowest[cell], most: highest[cell] });
    }
  }
  return tiles.values();
}

/** The pixels around some cells as a grid, with its place in the picture. */
function pixelsAround({ data, width, height, channels }, channel, cells, margin) {
  const left = Math.max(0, Math.min(...cells.map((cell) => cell.left)) - margin);
  const right = Math.min(width, Math.max(...cells.map((cell) => cell.right)) + margin);
  const [top, bottom] = [Math.max(0, cells[0].top - margin), Math.min(height, cells.at(-1).bottom + margin)];
  const grid = gridOf({ columns: right - left, rows: bottom - top });
  for (let y = top, at = 0; y < bottom; y++) {
    for (let x = left; x < right; x++) grid.values[at++] = data[(y * width + x) * channels + channel];
  }
  return { grid, left, top };
}

/** Finds the light pixel by pixel, so that the edge of a shadow leaves no line and takes no letter. */
function evenHardEdges(picture, channel, { light, paper }, output) {
  const { data, width, channels } = picture;
  const radius = Math.ceil(width / light.columns);
  const noise = NOISE_PEAK * grainOf(picture);
  for (const cells of hardEdgeTiles(light, paper, picture)) {
    const around = pixelsAround(picture, channel, cells, 2 * radius);
    const { values, columns } = withoutStrokes(around.grid, radius);
    for (const { left, right, top, bottom, least, most } of cells) {
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const bare = values[(y - around.top) * columns + x - around.left] - noise;
          const at = (y * width + x) * channels + channel;
          output[at] = Math.min(255, data[at] * gainFor(Math.max(least, Math.min(most, bare))) + 0.5);
        }
      }
    }
  }
}

function brightenRow(data, output, start, step, gains) {
  for (let x = 0, at = start; x < gains.length; x++, at += step) {
    const shade = (data[at] * gains[x] + 0.5) | 0;
    // At most 255. Paper lies on both sides of that by chance, which makes a comparison slow.
    output[at] = shade | ((255 - shade) >> 31);
  }
}

function evenChannel(picture, channel, light, output) {
  const { data, width, height, channels } = picture;
  const gainsAt = stretchedRows(gridOf(light, light.values.map(gainFor)), picture);
  for (let y = 0; y < height; y++)
    brightenRow(data, output, y * width * channels + channel, channels, gainsAt(y));
}

/**
 * A copy of a grey or colour picture without its shadows and colour cast: paper is white, and print keeps
 * its share of the light.
 */
export function evenLight(picture, { lights, paper } = paperLight(picture)) {
  const data = new Uint8Array(picture.data.length).fill(255);
  lights.forEach((light, channel) => {
    evenChannel(picture, channel, light, data);
    evenHardEdges(picture, channel, { light, paper }, data);
  });
  return { ...picture, data };
}
