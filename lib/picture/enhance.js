import { toRgba } from '../pixels/gray';
import { evenLight, gainFor } from './evenLight';
import { grainOf } from './grain';
import { gridFrom, lowestWithin, stretchedRows } from './grid';
import { paperLight } from './paperLight';

// What lies this many shades below white is the paper's own texture, and turns white. From twice as far
// down, nothing is lightened. Where a shadow was lifted, its noise widens the range.
const TEXTURE = { usual: 16, widest: 56, grains: 2 };
// How strongly a stroke is deepened. Only what is darker than all around it counts, so flat colour stays.
const CRISPNESS = 3.5;

function finishRow(data, textures, surroundings) {
  for (let x = 0, at = 0; x < textures.length; x++, at += 4) {
    // Equal weights, or yellow highlighter would pass for paper.
    const depth = 255 - (data[at] + data[at + 1] + data[at + 2]) / 3;
    if (depth <= textures[x]) {
      data[at] = data[at + 1] = data[at + 2] = 255;
      continue;
    }
    const kept = Math.min(1, depth / textures[x] - 1);
    // By the lightest channel, so that coloured ink keeps its colour.
    const blackness = 255 - Math.max(data[at], data[at + 1], data[at + 2]);
    const deepening = (CRISPNESS / 255 ** 2) * Math.max(0, blackness - surroundings[x]);
    for (let channel = at; channel < at + 3; channel++) {
      const shade = data[channel];
      data[channel] = Math.max(0, 255 - kept * (255 - shade) * (1 + deepening * shade));
    }
  }
}

/** A colour copy of a picture of a page, with even white paper and crisper ink. */
export function enhance(picture) {
  const { lights, light, paper, average } = paperLight(picture);
  const noise = TEXTURE.grains * grainOf(picture);
  const textures = gridFrom(light, (cell) =>
    Math.min(TEXTURE.widest, Math.max(TEXTURE.usual, noise * gainFor(light.values[cell]))),
  );
  const onPaper = gridFrom(
    light,
    (cell) => paper.values[cell] * average.values[cell] * gainFor(light.values[cell]),
  );
  const darkest = lowestWithin(onPaper, 1).values;
  const texturesAt = stretchedRows(textures, picture);
  const surroundingsAt = stretchedRows(
    gridFrom(light, (cell) => 255 - darkest[cell]),
    picture,
  );
  const even = toRgba(evenLight(picture, { lights, paper }));
  for (let y = 0; y < even.height; y++) {
    finishRow(even.data.subarray(y * even.width * 4), texturesAt(y), surroundingsAt(y));
  }
  return even;
}
