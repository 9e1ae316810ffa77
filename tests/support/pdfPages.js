import { colorName } from './pageImages';
import { renderPdf } from './readPdf';

const CORNERS = {
  'top left': [0.05, 0.05],
  'top right': [0.95, 0.05],
  'bottom right': [0.95, 0.95],
  'bottom left': [0.05, 0.95],
};

/** For each page made by `drawPage`, its colour and the corner that it is in, such as 'red top left'. */
export const cornerMarks = (pdf) =>
  renderPdf(pdf, { dpi: 20 }).map((page) =>
    Object.entries(CORNERS)
      .map(([corner, at]) => `${colorName(page.colorAt(...at))} ${corner}`)
      .filter((mark) => !mark.startsWith('white'))
      .join(),
  );
