import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Asset } from 'expo-asset';
import { emojiFontFrom } from './emojiFont';

const installed = (file) => path.resolve(__dirname, '../../node_modules', file);

/** Jest turns every asset into the number 1. This one is a real file, as in an app's bundle. */
export function bundledFile(file) {
  const uri = pathToFileURL(installed(file)).href;
  Object.assign(Asset.fromURI(uri), { localUri: uri, downloaded: true });
  return uri;
}

/** Skia finds the system's fonts on a phone, but has none in WebAssembly. This gives it two. */
export function addSystemFonts(Skia) {
  const fonts = Skia.TypefaceFontProvider.Make();
  const file = fs.readFileSync(installed('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf'));
  const families = { System: file, Emoji: emojiFontFrom(file) };
  for (const [family, bytes] of Object.entries(families)) {
    const data = Skia.Data.fromBytes(new Uint8Array(bytes));
    fonts.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data), family);
  }
  const make = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  Skia.ParagraphBuilder.Make = (paragraphStyle) => {
    const builder = make(paragraphStyle, fonts);
    const pushStyle = builder.pushStyle.bind(builder);
    builder.pushStyle = (style) => pushStyle({ fontFamilies: Object.keys(families), ...style });
    return builder;
  };
}
