import { compressDocument } from '../../../jobs/compression/compressDocument';
import { compressEach } from '../../../jobs/documents/compressEach';
import { deleteDocuments, moveDocuments } from '../../../jobs/documents/organizeDocument';
import { packDocuments } from '../../../jobs/documents/packDocuments';
import { packPictures } from '../../../jobs/documents/packPictures';
import { createFolder } from '../../../jobs/folders';
import { startMerging } from '../../../jobs/scan/draftFromDocument';
import { shareOutgoing } from '../../../jobs/shareFile';
import { actionsLeft } from '../../../lib/premium/allowance';
import { documents } from '../../../stores/library';
import { premium } from '../../../stores/premium';
import { device } from '../../support/device';
import { sweepFaults } from '../../support/faultSweep';
import { pageJpeg } from '../../support/pageImages';
import { restart } from '../../support/restart';
import { addScannedDocument } from '../../support/scannedDocument';
import { unzip } from '../../support/sharedFiles';

const tinyPage = (color) => pageJpeg({ color, width: 100, height: 141, grain: 10 });

/** Each Document is a step of its own, so a fault may leave some done and some not. */
function eachIsOldOrNew(state, { before, after, succeeded }) {
  if (succeeded) expect(state).toEqual(after);
  for (const { title } of [...before.documents, ...after.documents]) {
    const [now, ...allowed] = [state, before, after].map((library) =>
      library.documents.filter((document) => document.title === title),
    );
    expect(allowed).toContainEqual(now);
  }
}

const sweepSharing = (pack) => {
  let whole;
  return sweepFaults({
    changesLibrary: false,
    job: () => pack().then(shareOutgoing),
    check(state, { before, succeeded }) {
      whole ??= device.shared.shift().bytes;
      expect(Object.keys(unzip(whole))).toHaveLength(2);
      expect(device.shared.splice(0).map(({ bytes }) => bytes.equals(whole))).toEqual(
        succeeded ? [true] : [],
      );
      expect(state).toEqual(before);
    },
  });
};

let chosen;
beforeEach(async () => {
  await restart();
  chosen = [];
  for (const title of ['red', 'green'])
    chosen.push(await addScannedDocument([await tinyPage(title)], { title }));
});

describe('a failure, a full disk or a kill at any operation harms no Document', () => {
  test('sharing many @android', () => sweepSharing(() => packDocuments(chosen)));

  test('sharing as pictures', async () => {
    const scan = await addScannedDocument([await tinyPage('blue'), await tinyPage('yellow')]);
    await sweepSharing(() => packPictures(scan, {}));
  });

  test('merging many @android', () => sweepFaults({ job: () => startMerging(chosen) }));

  test('moving many @android', async () => {
    const { id } = await createFolder('Rent');
    await sweepFaults({ job: () => moveDocuments(chosen, id), check: eachIsOldOrNew });
  });

  test('deleting many @android', () =>
    sweepFaults({ job: () => deleteDocuments(chosen), check: eachIsOldOrNew }));

  test('compressing many, in place and to a copy, where only what is kept uses a free action', async () => {
    await documents.update(chosen[1].id, { isSigned: true });
    // With the pictures in the cache, no run has to encode them again.
    for (const document of chosen) await compressDocument(document, { level: 'strong', bilevel: false });
    await sweepFaults({
      async job() {
        const lines = await compressEach(chosen, { level: 'strong', replaces: true });
        if (!lines.every(({ kept }) => kept)) throw new Error('Not all were compressed.');
      },
      check(state, run) {
        eachIsOldOrNew(state, run);
        const old = run.before.documents.map((document) => JSON.stringify(document));
        const made = state.documents.filter((document) => !old.includes(JSON.stringify(document)));
        expect(actionsLeft(premium.get(), new Date())).toBe(3 - made.length);
      },
    });
  });
});
