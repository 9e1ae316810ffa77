// The three ways out for a created code. The first to work adds it to the history.
import { codePng } from '../../lib/codes/codePng';
import { qrSymbol } from '../../lib/codes/qrSymbol';
import { fileNameFor } from '../../lib/fileNames';
import { formatStamp } from '../../lib/format';
import { fittedTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { writeFile } from '../../services/files';
import { saveImage } from '../../services/savedImages';
import { loadSkia } from '../../services/skia';
import { codes } from '../../stores/codes';
import { createDocument } from '../documents/createDocument';
import { withScratchFolder } from '../scratch';
import { shareFile } from '../shareFile';
import { addToHistory } from './addToHistory';
import { writeCodePdf } from './writeCodePdf';

const { name } = strings.codes.create;

async function remember(value) {
  const isListed = codes.all().some((item) => item.origin === 'created' && item.value === value);
  if (!isListed) await addToHistory({ value, format: 'qr' }, 'created');
}

const withImageFile = (text, work) =>
  withScratchFolder(async (folder) => {
    const title = name(formatStamp(new Date()));
    const path = `${folder}/${fileNameFor(title, 'png')}`;
    await writeFile(path, codePng(await loadSkia(), qrSymbol(text)));
    return work(path, title);
  });

/** False if the user does not let the app add to their photos. */
export async function saveCodeImage(text) {
  const isSaved = await withImageFile(text, (path) => saveImage(path));
  if (isSaved) await remember(text);
  return isSaved;
}

export async function shareCode(text) {
  await withImageFile(text, (path, title) => shareFile(path, { title }));
  await remember(text);
}

/** Gives the new Document. */
export async function addCodeToPdf(text) {
  const document = await createDocument({ title: fittedTitle(name(text)), source: 'qr' }, ({ fileUri }) =>
    writeCodePdf(fileUri, text),
  );
  await remember(text);
  return document;
}
