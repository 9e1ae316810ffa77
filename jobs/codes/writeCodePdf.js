import { qrSymbol } from '../../lib/codes/qrSymbol';
import { writeTextPdf } from '../writeTextPdf';

const MIN_SIDE_POINTS = 300;
const CAPTION_SIZE = 12;
const CENTRED_UP_TO = 80;

/** The code as vector shapes, which stay sharp at any size, above its text. */
export async function writeCodePdf(path, text) {
  const { concatTransformationMatrix, fill, popGraphicsState, pushGraphicsState, rectangle } =
    await import('pdf-lib');
  const { side, bars } = qrSymbol(text);
  const scale = Math.ceil(MIN_SIDE_POINTS / side);
  const height = side * scale;

  function draw(page, bottom) {
    const left = (page.getWidth() - height) / 2;
    page.pushOperators(
      pushGraphicsState(),
      concatTransformationMatrix(scale, 0, 0, -scale, left, bottom + height),
    );
    for (const { x, y, width } of bars) page.pushOperators(rectangle(x, y, width, 1));
    // Filled as one shape: bars filled one by one show hairlines between them.
    page.pushOperators(fill(), popGraphicsState());
  }

  const align = text.length <= CENTRED_UP_TO ? 'center' : 'start';
  return writeTextPdf(path, [
    { height, draw, gapAfter: CAPTION_SIZE },
    { text, size: CAPTION_SIZE, align },
  ]);
}
