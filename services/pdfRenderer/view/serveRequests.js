import { drawPage } from './drawPage';
import { ReadError, openFile, readPieces } from './openFile';
import { readText } from './readText';
import { losesContent } from './warnings';

function failureOf({ PasswordResponses }, error) {
  if (error instanceof ReadError) return 'read';
  if (error.name === 'PasswordException') {
    return error.code === PasswordResponses.INCORRECT_PASSWORD ? 'wrongPassword' : 'password';
  }
  // So fails a file that is locked to a certificate; to the user it is locked all the same.
  return /unknown encryption/.test(error.message) ? 'password' : 'damaged';
}

/** A server for engine/bridge/serve that answers the app's requests one at a time. */
export function serveRequests(environment) {
  const { pdfjs, warnings, options } = environment;
  let file = null;
  let lastPage = null;
  // A file stays open from one request to the next, and is read through the latest.
  let readRange;

  function closeFile() {
    file?.close();
    file = lastPage = null;
  }

  async function pageAt(pdf, index) {
    const page = await pdf.getPage(index + 1);
    // The last page keeps its decoded images, because it is often drawn again at another size.
    if (page !== lastPage) lastPage?.cleanup();
    return (lastPage = page);
  }

  const pdfTasks = {
    async describe(pdf) {
      const [{ info }] = await Promise.all([pdf.getMetadata(), pdf.getPage(1), pdf.getPage(pdf.numPages)]);
      // A broken field is no reason to refuse a file; the form's own flag then decides.
      const signed = await pdf.getSignatures().then(Boolean, () => info.IsSignaturesPresent);
      return {
        pageCount: pdf.numPages,
        encrypted: Boolean(info.EncryptFilterName),
        signed,
        repaired: warnings.some((warning) => warning.includes('Indexing all PDF objects')),
      };
    },

    render: async (pdf, request) =>
      drawPage(environment, await pageAt(pdf, request.index), request, () => !warnings.some(losesContent)),

    async text(pdf, { start, end }) {
      const pages = [];
      for (let index = start; index < Math.min(end, pdf.numPages); index++) {
        pages.push(
          await pageAt(pdf, index)
            .then(readText)
            .catch(() => []),
        );
      }
      return pages;
    },

    damagedObjects: (pdf, { runs }) => pdf.ask('FindDamagedObjects', runs),
    pagesUsing: (pdf, { objects }) => pdf.ask('FindPagesUsing', objects),
  };

  async function workOnPdf(request) {
    // Opening is what tells whether a file had to be repaired.
    if (request.task === 'describe' || !file?.serves(request.file)) closeFile();
    warnings.length = 0;
    file ??= openFile(environment, (...range) => readRange(...range), request.file);
    const result = await file.use((pdf) => pdfTasks[request.task](pdf, request));
    // pdf.js warns of a broken font or image once, and from then on uses it silently.
    if (warnings.some(losesContent)) closeFile();
    return result;
  }

  async function checkImage({ type, runs, file: { location, size } }) {
    const bytes = await readPieces(readRange, location, 0, size);
    await options.worker.promise;
    return options.worker.messageHandler.sendWithPromise('IsSoundImage', { type, runs, bytes }, [
      bytes.buffer,
    ]);
  }

  async function answer(request, { read }) {
    readRange = read;
    try {
      return { result: await (request.task === 'checkImage' ? checkImage : workOnPdf)(request) };
    } catch (error) {
      closeFile();
      return { failure: failureOf(pdfjs, error), message: error.message };
    }
  }

  return { atOnce: 1, answer };
}
