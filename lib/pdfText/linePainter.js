import { encodeGroup4 } from '../bilevel/group4';
import { createSubsetFont } from './subsetFont';
import { inVisualOrder } from './visualOrder';

/** Numbers as a content stream takes them: short, and never with an exponent. */
export const operands = (...numbers) => numbers.map((number) => Number(number.toFixed(4))).join(' ');

/** The operator that fills with a colour given as #RRGGBB. */
export const fillColor = (color) =>
  `${operands(...[1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255))} rg`;

function stencil(context, bitmap) {
  return context.stream(encodeGroup4(bitmap), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: bitmap.width,
    Height: bitmap.height,
    ImageMask: true,
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: bitmap.width, Rows: bitmap.height },
  });
}

/** Turns a typeface's set lines into PDF content. Await `finish()` after the last one. */
export function createLinePainter(context, typeface) {
  const font = createSubsetFont(context, typeface);
  const fontName = `Text${font.ref.objectNumber}`;
  const show = (text, x, state = '') =>
    `q BT /${fontName} 1 Tf ${state}${operands(x)} 0 Td ${font.encode(text)} Tj ET Q`;

  function paintMask({ text, x, width, mask }, XObject) {
    const { bitmap, pixelsPerEm, left, top } = mask;
    const ref = context.register(stencil(context, bitmap));
    const name = `Text${ref.objectNumber}`;
    XObject[name] = ref;
    const [across, down] = [bitmap.width / pixelsPerEm, bitmap.height / pixelsPerEm];
    const searchable = inVisualOrder(text);
    const invisibleAndAsWide = `3 Tr ${operands((100 * width) / font.widthOf(searchable))} Tz `;
    const picture = `q ${operands(across, 0, 0, down, left, top - down)} cm /${name} Do Q`;
    return `${picture}\n${show(searchable, x, invisibleAndAsWide)}`;
  }

  /** Operators that draw the line one unit to the em from the origin, and the resources that they name. */
  function paint({ runs }) {
    const resources = { Font: { [fontName]: font.ref }, XObject: {} };
    const content = runs
      .filter((run) => run.width > 0)
      .map((run) => (run.mask ? paintMask(run, resources.XObject) : show(run.text, run.x)))
      .join('\n');
    return { content, resources };
  }

  return { paint, finish: font.embed };
}
