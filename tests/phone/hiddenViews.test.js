import { render, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { ENGINE } from '../../config/engine';
import { RENDERER } from '../../config/pdfs';
import { Cancelled } from '../../lib/errors';
import { UndecodableImage } from '../../lib/images/UndecodableImage';
import { runInEngine } from '../../services/engine';
import { writeFile } from '../../services/files';
import { HiddenViews } from '../../services/hiddenViews/HiddenViews';
import { useHiddenViews } from '../../services/hiddenViews/connection';
import { describePdf } from '../../services/pdfRenderer';
import { filesOnDisk } from '../support/device';
import { samplePdf } from '../support/samplePdfs';
import { viewFaults } from '../support/views/threads';

const PDF = 'lease.pdf';
const IMAGE = 'red.png';

const red = () =>
  sharp({ create: { width: 64, height: 32, channels: 3, background: 'red' } })
    .png()
    .toBuffer();

const shrink = (longSide, options) =>
  runInEngine(
    'encodePicture',
    { longSide, encoder: 'smallJpeg', quality: 0.8 },
    { files: { image: IMAGE }, ...options },
  );

const strike = (...faults) => (viewFaults.next = () => faults.shift());

beforeEach(async () => {
  await writeFile(PDF, await samplePdf([{ text: 'Lease' }]));
  await writeFile(IMAGE, await red());
  await render(<HiddenViews />);
});

describe.each([
  ['pdfRenderer', RENDERER, (options) => describePdf(PDF, options), { pageCount: 1 }],
  ['engine', ENGINE, (options) => shrink(16, options), { width: 16, height: 8 }],
])('%s', (name, limits, work, result) => {
  const usualLimits = { ...limits };
  const line = () => useHiddenViews.getState()[name]?.line;

  afterEach(() => Object.assign(limits, usualLimits));

  test('starts on first use and stops when idle', async () => {
    limits.idleMs = 100;
    expect(line()).toBeFalsy();
    expect(await work()).toMatchObject(result);
    expect(line()).toBeTruthy();
    await waitFor(() => expect(line()).toBeNull());
  });

  test('is replaced when the system ends it, and the work done again @android', async () => {
    strike('killed');
    expect(await work()).toMatchObject(result);
  });

  test('gives up what ends it twice, and the next request works', async () => {
    strike('killed', 'killed');
    await expect(work()).rejects.toThrow(/ran out of memory/);
    expect(await work()).toMatchObject(result);
  });

  test('runs into the time limit when it never answers', async () => {
    limits.timeLimitMs = 100;
    viewFaults.next = () => 'silent';
    await expect(work()).rejects.toThrow(/took too long/);
  });

  test.each(['unparsed', 'throws'])('reports a script that fails (%s) without a wait', async (fault) => {
    limits.timeLimitMs = 1e9;
    viewFaults.start = fault;
    await expect(work()).rejects.toThrow(/Update the system/);
    viewFaults.start = null;
    expect(await work()).toMatchObject(result);
  });

  test('is not waited for when the work is cancelled', async () => {
    const controller = new AbortController();
    viewFaults.next = () => {
      controller.abort();
      return 'silent';
    };
    await expect(work({ signal: controller.signal })).rejects.toThrow(Cancelled);
  });
});

describe('the engine', () => {
  test('takes bytes and gives bytes, and leaves no file behind', async () => {
    const { bytes } = await shrink(16, { files: { image: await red() } });
    const { dominant } = await sharp(bytes).stats();
    expect(dominant).toEqual({ r: 248, g: 8, b: 8 });
    expect(filesOnDisk('cache')).toEqual([]);
  });

  test('works on a second request while the first is stuck', async () => {
    const controller = new AbortController();
    strike('silent');
    const stuck = shrink(16, { signal: controller.signal });
    expect(await shrink(8)).toMatchObject({ width: 8 });
    controller.abort();
    await expect(stuck).rejects.toThrow(Cancelled);
  });

  test('lets the user’s work pass background work', async () => {
    const finished = [];
    const run = (longSide, background) =>
      shrink(longSide, { background }).then(() => finished.push(background));
    await Promise.all([run(2, true), run(4, true), run(6, false), run(8, false), run(10, false)]);
    expect(finished).toEqual([false, false, false, true, true]);
  });

  test('fails only the request that ends it, of those that it held', async () => {
    strike('silent', 'killed', 'killed');
    const outcomes = await Promise.allSettled([shrink(4), shrink(6), shrink(8)]);
    expect(outcomes.map(({ value }) => value?.width)).toEqual([undefined, 6, 8]);
  });

  test('frees the workers of cancelled requests', async () => {
    for (let round = 0; round <= ENGINE.maxWorkers; round++) {
      const controller = new AbortController();
      viewFaults.next = () => controller.abort();
      await expect(shrink(16, { signal: controller.signal })).rejects.toThrow(Cancelled);
    }
    expect(await shrink(8)).toMatchObject({ width: 8 });
  });

  test('tells a picture that it cannot decode from a file that it cannot read, and goes on', async () => {
    await expect(shrink(8, { files: { image: PDF } })).rejects.toThrow(UndecodableImage);
    await expect(shrink(8, { files: { image: 'gone.png' } })).rejects.toThrow(/ENOENT/);
    expect(await shrink(8)).toMatchObject({ width: 8 });
  });
});
