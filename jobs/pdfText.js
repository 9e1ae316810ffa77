import { createTypeface } from '../lib/pdfText/typeface';
import { readPdfFont } from '../services/pdfFonts';
import { loadPlatformFont } from '../services/platformFont';

const typefaces = new Map();

/** Inter, 'regular' or 'bold', backed by the platform's fonts. */
export async function loadTypeface(weight) {
  if (!typefaces.has(weight)) {
    const [{ default: fontkit }, bytes] = await Promise.all([
      import('@pdf-lib/fontkit'),
      readPdfFont(weight),
    ]);
    typefaces.set(
      weight,
      createTypeface(fontkit.create(bytes), () => loadPlatformFont(weight)),
    );
  }
  return typefaces.get(weight);
}

/** Gives `{ wrap, drawLine, finish }` for a pdf-lib document. Await `finish()` before saving it. */
export async function embedText(pdf, weight = 'regular') {
  const { createPageText } = await import('../lib/pdfText/pageText');
  return createPageText(pdf, await loadTypeface(weight));
}
