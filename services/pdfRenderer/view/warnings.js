// pdf.js reports success for a page from which it dropped an image, a font or a whole stream; the only
// sign is a warning. So every warning counts as a loss, except these, which it recovers from in full.
const HARMLESS = [
  // The file's structure, and parts that are not drawn.
  /Indexing all PDF objects|indexObjects|readXRef|XRef\.parse|checkLastPage|_getLinearizationPage/,
  /Invalid PDF (header|catalog) version|Bad value, for|Name token is longer|Lexer_getName|Badly formatted number/,
  /Empty, or invalid, \/\w+Box|Empty \/CropBox|Empty "\w+" stream|StructTree|structTreeRoot|readToUnicode/,
  /parseDestDictionary|Popup annotation|Push buttons|Unknown field name|Unimplemented (annotation|widget)/,
  /AnnotationBorderStyle|Annotation is missing|Embedded file|UTF-8 decoding|stringToPDFString|XFA - /,
  // Hinting and bookkeeping inside fonts.
  /TT: |CFF stem hints|post table|Incorrect 'loca'|"Length1"|duplicate first glyph|getFontFileType/,
  /preferred cmap table|FontFamily contains|Cannot substitute the font|Cannot load system font|Bidi: /,
  /Cannot compile Type3 glyph|Invalid CFFDict value|CFFParser\.parseDict/,
  // Another way to the same pixels.
  /#getWasmInstance|falling back to JS|GlobalImageCache|getTransferableImage|BMP image decoding failed/,
  /re-parse the JPEG|without finding an EOI marker|PDFImage - using the Width|searching for \/EI\/ instead/,
  /ICCBased color space: Ignoring|No (CMYK )?ICC|CMYK fallback|BlackPoint/,
];

export const losesContent = (warning) => !HARMLESS.some((pattern) => pattern.test(warning));
