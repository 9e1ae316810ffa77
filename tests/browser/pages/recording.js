import { strings } from '../../../locales';
import { button } from './controls';

const { recorder, detail, transcript } = strings.recording;

export function recorderPage(page) {
  return {
    meter: page.getByRole('meter', { name: recorder.level }),
    /** Waits until at least this many seconds, of the first ten, are recorded. */
    reach: (seconds) =>
      page
        .getByRole('timer')
        .filter({ hasText: new RegExp(`^0:(0[${seconds}-9]|[1-5])`) })
        .waitFor(),
    pause: () => button(page, recorder.pause).click(),
    resume: () => button(page, recorder.resume).click(),
    stop: () => button(page, recorder.stop).click(),
  };
}

export function recordingPage(page) {
  const scrubber = page.getByRole('slider', { name: detail.position });
  return {
    scrubber,
    text: page.getByRole('textbox', { name: transcript.title }),
    playButton: button(page, detail.play),
    pauseButton: button(page, detail.pause),
    async scrubTo(fraction) {
      const { width, height } = await scrubber.boundingBox();
      await scrubber.click({ position: { x: fraction * width, y: height / 2 } });
    },
    transcribe: () => button(page, transcript.transcribe).click(),
    exportPdf: () => button(page, detail.exportPdf).click(),
  };
}
