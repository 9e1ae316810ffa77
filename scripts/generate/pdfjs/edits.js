// Changes to pdf.js's source, each `[what it holds, what that becomes]`. `additions` is worker.js or
// library.js of services/pdfRenderer/additions.

const DECODERS = ['openjpeg', 'jbig2'];

const plainDecoders = DECODERS.map((name) => `${name}_nowasm_fallback.js`).map(
  (file) => `'${file}': () => require('./wasm/${file}')`,
);

const worker = [
  [
    'export { WorkerMessageHandler };',
    'Object.assign(additions.core, { BaseStream, Dict, JpegImage, Ref, Stream }); $&',
  ],
  ['handler.on("GetDocRequest",', 'additions.answerForWorker(handler); $&'],
  ['handler.on("GetPage",', 'additions.answerForDocument(handler, () => pdfManager); $&'],

  // WebKit rejects the JPEG 2000 wasm, and pdf.js then imports a plain decoder by URL: build those in.
  [
    /await import\([^`]*`\$\{WasmImage\.#wasmUrl\}\$\{this\._noWasmFilename\}`\)/,
    `({${plainDecoders}})[this._noWasmFilename]()`,
  ],

  // Closing a file that is still loading makes the worker throw where nothing can catch it.
  [
    /(loadDocument\(false\)\.then\(onSuccess, function \(reason\) \{\s*)ensureNotTerminated\(\);/,
    '$1if (terminated) return;',
  ],

  // pdf.js looks for signatures only in a form with SigFlags, which signers may leave out.
  [/!formInfo\.hasSignatures \|\| (!formInfo\.hasFields)/, '$1'],

  // One page that was overwritten with zeros would hide all those after it.
  [
    'const stream = this.stream.makeSubStream(xrefEntry.offset + this.stream.start);',
    `$& if (stream.peekBytes(4).join() === "0,0,0,0") {
      warn("An object is overwritten with zeros");
      return new Dict(this);
    }`,
  ],

  // A huge plan or map is shown coarsely. The warning stays, so its page is never replaced.
  [
    /(Image exceeded maximum allowed size[^]*?warn\(msg\);)\s*return;/,
    `$1 const thinned = await additions.thinImage(image, w, h);
    return thinned && this.buildPaintImageXObject({ ...arguments[0], image: thinned });`,
  ],

  // pdf.js's own stand-ins for text fonts lack most accents, and it drops those letters.
  ['this.options.useSystemFonts && name !== "Symbol"', 'name !== "Symbol"'],
  // A letter whose width is unknown would get that of whichever letter usually has its code.
  [/(diffs\.has\(charCode\)) && (widthsByGlyphName\[diffs\.get\(charCode\)\]) \|\|/, '$1 ? $2 :'],
  // Glyph numbers mean nothing without their font, yet would be drawn as characters.
  [
    /if \(\/Tahoma\|Verdana\/i\.test\(name\)\) \{[^}]*\}/,
    '$& else if (!properties.hasIncludedToUnicodeMap) map.clear();',
  ],

  // Text comes a word at a time, so that each word has its exact place.
  [/if \(textOrientation \* textContentItem\.spaceInFlowMin <= width &&[^{]*\{/, 'if (false) {'],
];

const library = [
  [
    /class PDFDocumentProxy \{/,
    '$& ask(question, data) { return this._transport.messageHandler.sendWithPromise(question, data); }',
  ],
  ['async bind(font) {', '$& if (font.missingFile) return additions.loadStandIn(font);'],
  [
    'const typeface = fontObj.systemFontInfo?.css ||',
    'const typeface = fontObj.missingFile ? additions.standInFor(fontObj) :',
  ],
  // A stand-in's letter is narrowed to the room that it has, however the canvas smooths text.
  ['glyphWidth < measuredWidth && this.isFontSubpixelAAEnabled', 'glyphWidth < measuredWidth'],
  [
    'if (font.isInvalidPDFjsFont) {',
    'if (this.contentVisible && (needsFill || needsStroke)) additions.reviewGlyphs(glyphs, font, ctx.font); $&',
  ],
];

module.exports = { DECODERS, EDITS: { worker, library } };
