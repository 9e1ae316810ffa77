// Format 1 kept a scan's pictures both as files and in its PDF, and a marked scan's PDF twice.
import { partOf } from '../../lib/locations';
import { isUntouched, lookOf } from '../../lib/pages/savedPicture';
import { pause } from '../../lib/pause';
import { sizeOf } from '../../services/files';
import { documents } from '../../stores/library';
import { openScannedPdf } from '../pdfs/storedPdf';
import { workOn } from './documentQueue';

const REST_MS = 200;

const isStoredTwice = ({ pages }) => 'encodedBytes' in pages[0];

function pageIn(fileUri, { encodedBytes, ...page }, { start, length, ...picture }) {
  // Format 1 turned the pixels and not the page.
  if (page.rotation || length !== encodedBytes) return page;
  const uri = partOf(fileUri, start, length);
  if (isUntouched(page)) return { ...page, imageUri: uri };
  return { ...page, encoded: { ...picture, uri, look: lookOf(page) } };
}

async function storeOnce(document) {
  if (!isStoredTwice(document)) return;
  const { id, fileUri } = document;
  const isMarked = document.baseUri !== fileUri;
  const baseUri = isMarked ? partOf(fileUri, 0, await sizeOf(document.baseUri)) : fileUri;
  const pdf = await openScannedPdf(baseUri);
  const pages = [];
  for (const page of document.pages) pages.push(pageIn(fileUri, page, await pdf.pictureOf(page.index)));
  await documents.withFiles(id, () => documents.update(id, { baseUri, pages }));
}

/** Frees that space, one Document at a time. No PDF and no date changes. */
export async function storeScansOnce() {
  for (const [index, document] of documents.all().filter(isStoredTwice).entries()) {
    if (index > 0) await pause(REST_MS);
    await workOn(document, storeOnce).catch(() => {
      // The Document works as it is, and the next launch tries again.
    });
  }
}
