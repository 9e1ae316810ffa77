import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DEFAULT_MARK } from '../../../config/watermark';
import { compressDocument } from '../../../jobs/compression/compressDocument';
import { keepCopy, replaceOriginal } from '../../../jobs/compression/keepResult';
import { deleteDocument, moveDocument, renameDocument } from '../../../jobs/documents/organizeDocument';
import { createFolder } from '../../../jobs/folders';
import { shareFile } from '../../../jobs/shareFile';
import { applyWatermark } from '../../../jobs/watermark/applyWatermark';
import { documents } from '../../../stores/library';
import { injectFault, newDevice } from '../../support/device';
import { FAULTS } from '../../support/faultSweep';
import { describeLibrary, findStrays } from '../../support/libraryState';
import { pageJpeg } from '../../support/pageImages';
import { restart } from '../../support/restart';
import { addScannedDocument } from '../../support/scannedDocument';

const compressThen = (keep) => async (document) => {
  const result = await compressDocument(document, { level: 'strong', bilevel: false });
  if (!result) throw new Error('Already optimized');
  return keep(result);
};

// Each job, and what it does to a summary of the library: the titles, each with its number of marks.
const JOBS = {
  rename: [(document) => renameDocument(document, 'Deed'), ([, marks]) => [['Deed', marks]]],
  move: [
    async (document) => moveDocument(document, (await createFolder(randomUUID())).id),
    (entry) => [entry],
  ],
  share: [({ fileUri, title, id }) => shareFile(fileUri, { title, ownerId: id }), (entry) => [entry]],
  mark: [(document) => applyWatermark(document, DEFAULT_MARK), ([title, marks]) => [[title, marks + 1]]],
  keep: [
    compressThen(keepCopy),
    ([title, marks]) => [
      [title, marks],
      [`${title} (compressed, Strong)`, marks],
    ],
  ],
  replace: [compressThen(replaceOriginal), (entry) => [entry]],
  delete: [deleteDocument, () => []],
};

const entryOf = ({ title, marks }) => [title, marks.length];
const summaryOf = (entries) => entries.map(String).sort();
const listed = () => documents.all().sort((a, b) => a.createdAt.localeCompare(b.createdAt));

const step = fc.record({
  name: fc.constantFrom(...Object.keys(JOBS)),
  target: fc.nat(9),
  fault: fc.option(fc.tuple(fc.constantFrom(...FAULTS), fc.nat(25)), { freq: 2 }),
});

test('any sequence of jobs and faults leaves every Document whole and no stray file', async () => {
  const page = await pageJpeg({ width: 300, height: 424, grain: 30 });

  async function play(steps) {
    newDevice();
    await restart();
    for (const title of ['Lease', 'Receipt']) await addScannedDocument([page], { title });
    for (const { name, target, fault } of steps) {
      const all = listed();
      const document = all[target % all.length];
      if (!document) break;
      const [job, effect] = JOBS[name];
      const before = summaryOf(all.map(entryOf));
      const after = summaryOf(
        all.flatMap((other) => (other === document ? effect(entryOf(other)) : [entryOf(other)])),
      );

      // Only a second pass at Strong has nothing to gain.
      const isFruitless = ['keep', 'replace'].includes(name) && 'compressedDpi' in document.pages[0];
      if (fault) injectFault(...fault);
      const [{ status, reason }] = await Promise.allSettled([job(document)]);
      if (fault) await restart();
      else expect(reason?.message).toBe(isFruitless ? 'Already optimized' : undefined);
      expect(status === 'fulfilled' ? [after] : [before, after]).toContainEqual(
        summaryOf(listed().map(entryOf)),
      );
    }
    const inMemory = describeLibrary();
    await restart();
    expect(describeLibrary()).toEqual(inMemory);
    expect(findStrays()).toEqual([]);
    for (const { marks, contents } of inMemory.documents) {
      expect(contents[0].text.split(DEFAULT_MARK.text)).toHaveLength(marks.length + 1);
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), play), {
    seed: 7,
    numRuns: 20,
  });
});
