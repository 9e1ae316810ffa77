import { readPdf } from '../support/readPdf';
import { WORDS, wavOf, wordsIn } from '../support/sound';
import { documentDetailPage } from './pages/documentDetail';
import { homePage } from './pages/home';
import { recorderPage, recordingPage } from './pages/recording';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

// The app's audio element is never in the document, so it is noted as it is made.
const notePlayers = (page) =>
  page.addInitScript(() => {
    globalThis.Audio = class extends Audio {
      constructor(source) {
        super(source);
        globalThis.player = this;
      }
    };
  });

const playerTime = (page) => page.evaluate(() => globalThis.player.currentTime);

async function wordsInPlayer(page) {
  await page.waitForFunction(() => globalThis.player?.duration > 0);
  const samples = await page.evaluate(async () => {
    const file = await (await fetch(globalThis.player.src)).arrayBuffer();
    return [...(await new OfflineAudioContext(1, 1, 16000).decodeAudioData(file)).getChannelData(0)];
  });
  return wordsIn(Float32Array.from(samples)).map(({ word }) => word);
}

test.use({ appOptions: { microphone: wavOf(WORDS), before: notePlayers } });

test('real sound is recorded across a pause, plays back, scrubs, and exports with its notes', async ({
  page,
}) => {
  const [recorder, recording] = [recorderPage(page), recordingPage(page)];
  await homePage(page).add('record');
  await expect
    .poll(() => recorder.meter.getAttribute('aria-valuenow'), { intervals: [70] })
    .toMatch(/^[5-9]0$/);
  await recorder.reach(3);
  await recorder.pause();
  await expectAccessible(page);
  await recorder.resume();
  await recorder.reach(5);
  await recorder.stop();

  expect((await wordsInPlayer(page)).join(' ')).toContain('starts monday rent');
  const duration = await page.evaluate(() => globalThis.player.duration);
  expect(duration).toBeGreaterThanOrEqual(5);
  await recording.playButton.click();
  await expect(recording.scrubber).toHaveAttribute('aria-valuenow', /[1-9]/);
  await recording.pauseButton.click();
  await recording.scrubTo(0.75);
  await expect.poll(async () => (await playerTime(page)) / duration).toBeCloseTo(0.75, 1);
  await recording.playButton.click();
  await page.waitForFunction(() => globalThis.player.ended);
  await recording.playButton.click();
  await expect.poll(() => playerTime(page)).toBeLessThan(duration / 2);

  await recording.transcribe();
  await expect(page.getByText('Transcription not available for this language on this device.')).toBeVisible();
  await expectAccessible(page);
  await recording.text.fill('Keys on Monday. Ключи в понедельник.');
  await recording.exportPdf();
  const { bytes } = await documentDetailPage(page).share();
  expect(readPdf(bytes).pages[0].text).toContain('Keys on Monday. Ключи в понедельник.');
});

test('closing the page while recording keeps the sound', async ({ page }) => {
  await homePage(page).add('record');
  await recorderPage(page).reach(4);
  await page.goto('/');
  await page.getByRole('radio', { name: 'Recordings' }).click();
  await page.getByText(/^Recording \d{4}/).waitFor();
  await expectAccessible(page);
  await page.getByText(/^Recording \d{4}/).click();
  expect((await wordsInPlayer(page)).join(' ')).toContain('starts monday rent');
});

test('with the speech stand-in, a transcript appears and can be edited', async ({ launch }) => {
  const { page } = await launch({ standIns: true });
  const recording = recordingPage(page);
  await homePage(page).add('record');
  await recorderPage(page).reach(1);
  await recorderPage(page).stop();
  await recording.transcribe();
  await expect(recording.text).toHaveValue(/fixed text of the speech stand-in/);
  await expect(recording.text).toBeEditable();
});
