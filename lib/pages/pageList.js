// A page is a source and the edits on it. The source is an image, `imageUri`, or the page `pdfPage` of
// the PDF `pdfUri`. A record lists pages of a PDF that follow each other as one run of `count`.

export const isImagePage = (page) => Boolean(page.imageUri);

export const isPdfPage = (page) => !page.imageUri;

export const pdfRun = (pdfUri, count, pdfPage = 0) => ({ pdfUri, pdfPage, count, rotation: 0 });

function unpack({ count = 1, ...page }) {
  if (isImagePage(page)) return page;
  return Array.from({ length: count }, (_, step) => {
    const pdfPage = page.pdfPage + step;
    return { ...page, id: `${page.pdfUri} ${pdfPage}`, pdfPage, filter: 'original' };
  });
}

const unpacked = new WeakMap();

/** Every page of a Document or a draft. */
export function pagesOf({ pages }) {
  if (!unpacked.has(pages)) unpacked.set(pages, pages.flatMap(unpack));
  return unpacked.get(pages);
}

const continues = (run, page) =>
  run?.pdfUri === page.pdfUri &&
  run.pdfPage + run.count === page.pdfPage &&
  run.rotation === page.rotation &&
  run.marks === page.marks;

/** Pages as a record lists them. */
export function packPages(pages) {
  const packed = [];
  for (const page of pages) {
    const { id, filter, ...run } = page;
    if (isImagePage(page)) packed.push(page);
    else if (continues(packed.at(-1), page)) packed.at(-1).count++;
    else packed.push({ ...run, count: 1 });
  }
  return packed;
}

/** A page with each location that it names replaced by what `move` gives for it. */
export function relocated(page, move) {
  if (isPdfPage(page)) return { ...page, pdfUri: move(page.pdfUri) };
  const encoded = page.encoded && { ...page.encoded, uri: move(page.encoded.uri) };
  return { ...page, imageUri: move(page.imageUri), encoded };
}
