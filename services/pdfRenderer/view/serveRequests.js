import { drawPage } from './drawPage';
import { ReadError, openFile } from './openFile';
import { losesContent } from './warnings';

// A file locked to a certificate fails with the second message; to the user it is locked all the same.
const isLocked = (error) => error.name === 'PasswordException' || /unknown encryption/.test(error.message);

function failureOf(error) {
  if (error instanceof ReadError) return 'read';
  return isLocked(error) ? 'password' : 'damaged';
}

/** A server for engine/bridge/serve that answers the app's requests one at a time. */
export function serveRequests(environment) {
  const { warnings } = environment;
  let file = null;
  let lastPage = null;
  // A file stays open from one request to the next, and is read through the latest.
  let readRange;

  function closeFile() {
    file?.close();
    file = lastPage = null;
  }

  async function describe(pdf) {
    const [{ info }] = await Promise.all([pdf.getMetadata(), pdf.getPage(1), pdf.getPage(pdf.numPages)]);
    // A broken field is no reason to refuse a file; the form's own flag then decides.
    const signed = await pdf.getSignatures().then(Boolean, () => info.IsSignaturesPresent);
    return {
      pageCount: pdf.numPages,
      encrypted: Boolean(info.EncryptFilterName),
      signed,
      repaired: warnings.some((warning) => warning.includes('Indexing all PDF objects')),
    };
  }

  async function render(pdf, request) {
    const page = await pdf.getPage(request.index + 1);
    // The last page keeps its decoded images, because it is often drawn again at another size.
    if (page !== lastPage) lastPage?.cleanup();
    lastPage = page;
    return drawPage(environment, page, request, () => !warnings.some(losesContent));
  }

  async function answer(request, { read }) {
    readRange = read;
    // Opening is what tells whether a file had to be repaired.
    if (request.task === 'describe' || !file?.serves(request.file)) closeFile();
    warnings.length = 0;
    try {
      file ??= openFile(environment, (...range) => readRange(...range), request.file);
      const result = await file.use((pdf) => ({ describe, render })[request.task](pdf, request));
      // pdf.js warns of a broken font or image once, and from then on uses it silently.
      if (result.whole === false) closeFile();
      return { result };
    } catch (error) {
      closeFile();
      return { failure: failureOf(error), message: error.message };
    }
  }

  return { atOnce: 1, answer };
}
