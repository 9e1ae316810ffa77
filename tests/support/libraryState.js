import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { isImagePage, pagesOf } from '../../lib/pages/pageList';
import { codes } from '../../stores/codes';
import { drafts } from '../../stores/drafts';
import { documents, folders } from '../../stores/library';
import { recordings } from '../../stores/recordings';
import { device, diskPath, filesOnDisk } from './device';
import { bytesAt } from './libraryFiles';
import { readPdf } from './readPdf';
import { storedTranscriptOf, wordsOf } from './recordings';

const hashOf = (path) => createHash('sha1').update(bytesAt(path)).digest('hex');

// Each distinct file is opened by the independent readers once.
const opened = new Map();
function openOnce(path, open) {
  const hash = hashOf(path);
  if (!opened.has(hash)) opened.set(hash, open());
  return opened.get(hash);
}

const contentsOf = (path) =>
  openOnce(path, () => {
    const { repaired, warnings, pages } = readPdf(bytesAt(path), { password: 'sheaf' });
    expect({ path, repaired, warnings }).toEqual({ path, repaired: false, warnings: [] });
    // Transcripts print the time of their recording.
    return pages.map(({ text, images }) => ({ text: text.replace(/\d/g, '0'), images }));
  });

const describePage = ({ imageUri, pdfUri, pdfPage, rotation, filter, crop }) => ({
  ...(imageUri ? { image: hashOf(imageUri) } : contentsOf(pdfUri)[pdfPage]),
  rotation,
  filter,
  crop,
});

function describeDocument({ title, folderId, source, watermark, marks, pages, ...document }) {
  const contents = contentsOf(document.fileUri);
  expect(pagesOf({ pages })).toHaveLength(document.pageCount);
  if (document.protection !== 'password') expect(document.pageCount).toBe(contents.length);
  expect(document.sizeBytes).toBe(fs.statSync(diskPath(document.fileUri)).size);
  return {
    ...{ title, source, watermark, marks, contents },
    folder: folders.get(folderId)?.name ?? null,
    isCompressedCopy: document.compressedFrom !== null,
    unmarked: document.baseUri === document.fileUri ? null : contentsOf(document.baseUri),
    pages: pages.filter(isImagePage).map(describePage),
  };
}

const describeRecording = (recording) => ({
  title: recording.title.replace(/\d/g, '0'),
  words: openOnce(recording.audioUri, () => wordsOf(recording)),
  transcript: storedTranscriptOf(recording),
});

const inAnyOrder = (collection, describe) =>
  collection
    .all()
    .map((record) => JSON.stringify(describe(record)))
    .sort()
    .map((text) => JSON.parse(text));

/** Everything that the user has, without ids, paths or times. Fails if a listed file does not open. */
export const describeLibrary = () => ({
  documents: inAnyOrder(documents, describeDocument),
  folders: inAnyOrder(folders, ({ name }) => name),
  drafts: inAnyOrder(drafts, (draft) => pagesOf(draft).map(describePage)),
  recordings: inAnyOrder(recordings, describeRecording),
  codes: inAnyOrder(codes, ({ value }) => value),
});

/** Files that no record names, cached files that outlived their source, and notes left unsettled. */
export function findStrays() {
  const stored = Array.from(device.records.values()).join();
  const isNamed = (path) => stored.includes(`"${path}"`) || stored.includes(`"${path}#`);
  const isDerived = (path) => isNamed(path.split('/').slice(0, 3).join('/'));
  return [
    ...filesOnDisk().filter((path) => !isNamed(path)),
    ...filesOnDisk('cache')
      .filter((path) => !isDerived(path) && !path.startsWith('search/'))
      .map((path) => `cache/${path}`),
    ...Array.from(device.records.keys()).filter((key) => /^(pending:|journal)/.test(key)),
  ];
}
