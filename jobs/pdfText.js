import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { createTypeface } from '../lib/pdfText/typeface';
import { locateBundledFile } from '../services/bundledFiles';
import { readBytes } from '../services/files';
import { loadPlatformFont } from '../services/platformFont';

const FONT_FILES = { regular: Inter_400Regular, bold: Inter_700Bold };

const typefaces = new Map();

/** Inter, 'regular' or 'bold', backed by the platform's fonts. */
export async function loadTypeface(weight) {
  if (!typefaces.has(weight)) {
    const [{ default: fontkit }, bytes] = await Promise.all([
      import('@pdf-lib/fontkit'),
      locateBundledFile(FONT_FILES[weight]).then(readBytes),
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
