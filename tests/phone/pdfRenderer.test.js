import { act, render, waitFor } from '@testing-library/react-native';
import { RENDERER } from '../../config/pdfs';
import { Cancelled } from '../../lib/errors';
import { PdfRendererHost } from '../../services/PdfRendererHost';
import { writeFile } from '../../services/files';
import { describePdf } from '../../services/pdfRenderer';
import { useRenderer } from '../../services/pdfRenderer/connection';
import { rendererFaults } from '../support/pdfRenderer';
import { samplePdf } from '../support/samplePdfs';

const LIMITS = { ...RENDERER };
const FILE = 'cache/lease.pdf';

/** Waits outside act(), which would hold back the very render that mounts the view. */
async function outcomeOf(work) {
  let outcome;
  await act(
    () =>
      void work().then(
        (value) => (outcome = value),
        (error) => (outcome = error),
      ),
  );
  await waitFor(() => expect(outcome).toBeDefined(), { timeout: 20_000 });
  return outcome;
}

const strike = (...faults) => (rendererFaults.next = () => faults.shift());

beforeEach(async () => {
  await writeFile(FILE, await samplePdf([{ text: 'Lease' }]));
  await render(<PdfRendererHost />);
});

afterEach(() => {
  Object.assign(RENDERER, LIMITS);
  strike();
});

test('the view starts on first use and stops when idle', async () => {
  RENDERER.idleMs = 300;
  expect(useRenderer.getState().line).toBeNull();
  expect(await outcomeOf(() => describePdf(FILE))).toMatchObject({ pageCount: 1 });
  await waitFor(() => expect(useRenderer.getState().line).toBeNull());
});

test('a view that the system ends is replaced, and the work done again', async () => {
  strike('killed');
  expect(await outcomeOf(() => describePdf(FILE))).toMatchObject({ pageCount: 1 });
});

test('a file that ends the view twice is given up, and the next request works', async () => {
  strike('killed', 'killed');
  expect((await outcomeOf(() => describePdf(FILE))).message).toMatch(/ran out of memory/);
  expect(await outcomeOf(() => describePdf(FILE))).toMatchObject({ pageCount: 1 });
});

test('a view that never answers runs into the time limit', async () => {
  RENDERER.timeLimitMs = 100;
  rendererFaults.next = () => 'silent';
  expect((await outcomeOf(() => describePdf(FILE))).message).toMatch(/took too long/);
});

test('cancelling does not wait for the view', async () => {
  const controller = new AbortController();
  rendererFaults.next = () => {
    controller.abort();
    return 'silent';
  };
  expect(await outcomeOf(() => describePdf(FILE, controller))).toBeInstanceOf(Cancelled);
});
