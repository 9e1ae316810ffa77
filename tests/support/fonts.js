import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Asset } from 'expo-asset';

const installed = (file) => path.join(__dirname, '../../node_modules', file);

/** Jest turns every asset into the number 1. This one is a real file, as in an app's bundle. */
export function bundledFile(file) {
  const uri = pathToFileURL(installed(file)).href;
  Object.assign(Asset.fromURI(uri), { localUri: uri, downloaded: true });
  return uri;
}

/** Skia finds the system's fonts on a phone, but has none in WebAssembly. This gives it one. */
export function addSystemFonts(Skia) {
  const fonts = Skia.TypefaceFontProvider.Make();
  const file = fs.readFileSync(installed('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf'));
  const data = Skia.Data.fromBytes(new Uint8Array(file));
  fonts.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data), 'System');
  const make = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  Skia.ParagraphBuilder.Make = (paragraphStyle) => {
    const builder = make(paragraphStyle, fonts);
    const pushStyle = builder.pushStyle.bind(builder);
    builder.pushStyle = (style) => pushStyle({ fontFamilies: ['System'], ...style });
    return builder;
  };
}
