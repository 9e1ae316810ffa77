// The thread behind askMupdf.js: each task takes an open PDF and the request.
import * as mupdf from 'mupdf';
import { runAsWorker } from 'synckit';

let warnings = [];
mupdf.setLog((message) => warnings.push(message));

// MuPDF holds back a warning that repeats its last one, even another file's. So it is given a different one.
function forgetWarnings() {
  mupdf.Document.openDocument(Buffer.from('1 0 obj <<>> endobj'), 'application/pdf').destroy();
  warnings = [];
}

const allIndexes = (pdf) => Array.from({ length: pdf.countPages() }, (_, index) => index);

/** The last name of a filter chain, or the family of a colour space. */
function nameOf(object, position) {
  if (object.isNull()) return null;
  return (object.isArray() ? object.get(position < 0 ? object.length - 1 : position) : object).asName();
}

/** Image streams that the resources reach, through forms and patterns too. */
function imagesIn(resources, seen = new Set()) {
  const images = [];
  if (resources.isNull()) return images;
  for (const kind of ['XObject', 'Pattern']) {
    resources.get(kind).forEach((object) => {
      if (!object.isStream() || seen.has(object.asIndirect())) return;
      seen.add(object.asIndirect());
      if (nameOf(object.get('Subtype'), 0) === 'Image') images.push(object);
      else images.push(...imagesIn(object.get('Resources'), seen));
    });
  }
  return images;
}

const imagesOf = (page) => imagesIn(page.getObject().getInheritable('Resources'));

function describeImage(image) {
  return {
    filter: nameOf(image.get('Filter'), -1),
    width: image.get('Width').asNumber(),
    height: image.get('Height').asNumber(),
    bitsPerComponent: image.get('BitsPerComponent').asNumber(),
    colorSpace: nameOf(image.get('ColorSpace'), 0),
    sizeBytes: image.readRawStream().getLength(),
  };
}

function linesOf(text) {
  const lines = [];
  text.walk({
    beginLine: (box, _mode, direction) => lines.push({ text: '', box, direction, size: 0 }),
    onChar: (character, _origin, _font, size) => {
      lines.at(-1).text += character;
      lines.at(-1).size = size;
    },
  });
  return lines;
}

function describePage(pdf, index) {
  const page = pdf.loadPage(index);
  const [left, top, right, bottom] = page.getBounds();
  const lines = linesOf(page.toStructuredText('preserve-whitespace'));
  return {
    width: right - left,
    height: bottom - top,
    rotation: page.getObject().getInheritable('Rotate').asNumber(),
    text: lines.map((line) => line.text).join('\n'),
    lines,
    images: imagesOf(page).map(describeImage),
    links: page.getLinks().map((link) => ({
      uri: link.getURI(),
      box: link.getBounds(),
      page: link.isExternal() ? null : pdf.resolveLink(link),
    })),
    annotations: page
      .getAnnotations()
      .map((note) => ({ type: note.getType(), contents: note.getContents() })),
    fields: page.getWidgets().map((widget) => ({ name: widget.getName(), value: widget.getValue() })),
  };
}

const tasks = {
  describe: (pdf, { needsPassword }) =>
    JSON.stringify({
      pageCount: pdf.countPages(),
      pages: allIndexes(pdf).map((index) => describePage(pdf, index)),
      title: pdf.getMetaData('info:Title') ?? null,
      outline: pdf.loadOutline() ?? [],
      attachments: Object.keys(pdf.getEmbeddedFiles()),
      encrypted: !pdf.getTrailer().get('Encrypt').isNull(),
      needsPassword,
      repaired: pdf.wasRepaired(),
      warnings,
    }),
  render: (pdf, { dpi, pages = allIndexes(pdf), annotations }) =>
    pages.map((index) => {
      const scale = mupdf.Matrix.scale(dpi / 72, dpi / 72);
      const pixmap = pdf.loadPage(index).toPixmap(scale, mupdf.ColorSpace.DeviceRGB, false, annotations);
      return {
        width: pixmap.getWidth(),
        height: pixmap.getHeight(),
        pixels: pixmap.getPixels().slice(),
        png: pixmap.asPNG(),
      };
    }),
  images: (pdf, { pageIndex }) =>
    imagesOf(pdf.loadPage(pageIndex)).map((image) => image.readRawStream().asUint8Array().slice()),
  save: (pdf, { options }) => pdf.saveToBuffer(options).asUint8Array().slice(),
};

runAsWorker((bytes, { task, password = '', ...request }) => {
  forgetWarnings();
  const pdf = mupdf.Document.openDocument(bytes, 'application/pdf');
  const needsPassword = pdf.needsPassword();
  if (needsPassword && !pdf.authenticatePassword(password)) throw new Error('The PDF needs a password');
  return tasks[task](pdf, { ...request, needsPassword });
});
