import { DEFAULT_MARK } from '../../../config/watermark';
import { compressDocument } from '../../../jobs/compression/compressDocument';
import { estimateDocument } from '../../../jobs/compression/estimateDocument';
import { fitDocument } from '../../../jobs/compression/fitDocument';
import { keepCopy, keepParts, replaceOriginal } from '../../../jobs/compression/keepResult';
import { holdContents } from '../../../jobs/compression/openContents';
import { splitDocument } from '../../../jobs/compression/splitDocument';
import { applyWatermark } from '../../../jobs/watermark/applyWatermark';
import { strings } from '../../../locales';
import { premium } from '../../../stores/premium';
import { sweepFaults } from '../../support/faultSweep';
import { addImportedDocument } from '../../support/importedDocument';
import { pageJpeg } from '../../support/pageImages';
import { restart } from '../../support/restart';
import { samplePdf } from '../../support/samplePdfs';
import { addScannedDocument } from '../../support/scannedDocument';
import { viewFaults } from '../../support/views/threads';

const tinyPage = (color) => pageJpeg({ color, width: 100, height: 141, grain: 40 });
const addScan = async (...colors) => addScannedDocument(await Promise.all(colors.map(tinyPage)));
const addMarkedScan = async () => applyWatermark(await addScan('red'), DEFAULT_MARK);
const addPdf = async () =>
  addImportedDocument(await samplePdf([{ image: new Uint8Array(await tinyPage('red')) }]));

/** A limit that takes a step between the levels, for a file of so many `parts`. */
async function limitFor(document, parts = 1) {
  const { compressed } = await compressDocument(document, { level: 'strong' });
  return { fitBytes: Math.round((compressed.sizeBytes * 1.15) / parts) };
}

function isAllOrNothing(state, { before, after, succeeded }) {
  const outcomes = [
    [after, 1],
    [before, 0],
  ];
  expect(outcomes.slice(0, succeeded ? 1 : 2)).toContainEqual([state, premium.get().usage.count]);
}

beforeEach(() => restart());

describe.each([
  ['keeping a copy', keepCopy],
  ['replacing', replaceOriginal],
])('any fault in compressing and %s leaves the old state or the new', (_, keep) => {
  test.each([
    ['a marked scan', addMarkedScan],
    ['an imported PDF', addPdf],
  ])('%s', async (_, add) => {
    const document = await add();
    await sweepFaults({ job: async () => keep(await compressDocument(document, { level: 'strong' })) });
  });
});

describe('any fault of the disk, the app or the engine leaves all of it and one action, or neither', () => {
  test('fitting under a size', async () => {
    const document = await addScan('red');
    const choice = await limitFor(document);
    await estimateDocument(document, {});
    await sweepFaults({
      job: async () => keepCopy(await fitDocument(document, choice)),
      check: isAllOrNothing,
    });
  });

  test('splitting', async () => {
    const scan = await addScan('red', 'green');
    const choice = await limitFor(scan, 1.8);
    expect((await splitDocument(scan, choice)).parts).toHaveLength(2);
    await sweepFaults({
      job: async () => keepParts(await splitDocument(scan, choice)),
      check: isAllOrNothing,
    });
  });
});

test('after the engine has died at any request, the same sheet can try again', async () => {
  const document = await addPdf();
  const choice = await limitFor(document);
  viewFaults.next = jest.fn();
  const { compressed } = await fitDocument(document, choice);
  const requests = viewFaults.next.mock.calls;
  expect(requests.length).toBeGreaterThan(2);

  for (const at of requests.keys()) {
    const { open } = holdContents();
    let next = 0;
    viewFaults.next = () => next++ >= at && 'killed';
    await expect(fitDocument(document, choice, { open })).rejects.toThrow(strings.engine.stopped);
    viewFaults.next = () => null;
    expect((await fitDocument(document, choice, { open })).compressed.sizeBytes).toBe(compressed.sizeBytes);
  }
});
