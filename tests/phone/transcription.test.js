// Also as @android: its recogniser has other languages, events and errors.
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { RECOGNIZER } from '../../config/recording';
import { exportTranscript } from '../../jobs/recording/exportTranscript';
import { deleteRecording } from '../../jobs/recording/organizeRecording';
import { stopTranscribing, transcribe } from '../../jobs/recording/transcribe';
import { saveTypedText, typeTranscript } from '../../jobs/recording/transcriptText';
import { documents } from '../../stores/library';
import { recordings, useRecorder } from '../../stores/recordings';
import { settings } from '../../stores/settings';
import { goTo, openApp, see, tap, type } from '../support/app';
import { diskPath, filesOnDisk, injectFault, powerOn } from '../support/device';
import { microphone, speak } from '../support/microphone';
import { readPdf } from '../support/readPdf';
import { recognizer } from '../support/recognizer';
import { makeRecording, setAndroidVersion, storedTranscriptOf, wordsOf } from '../support/recordings';
import { restart } from '../support/restart';
import { talkFor } from '../support/sound';

const isAndroid = Platform.OS === 'android';
const NOT_AVAILABLE = 'Transcription not available for this language on this device.';
const THREE_PHRASES = ['lease', 'starts', 3, 'rent', 'is', 3, 'every', 'month'];

const current = () => recordings.all()[0];
const transcriptBecomes = (text) => waitFor(() => expect(storedTranscriptOf(current())).toBe(text));
const transcribeWhole = (options) => transcribe(current().id, { maxSeconds: Infinity, ...options });
const textOfPdf = (document) =>
  readPdf(diskPath(document.fileUri))
    .pages.map((page) => page.text)
    .join(' ')
    .replace(/\s+/g, ' ');

async function openRecordingOf(script) {
  await openApp();
  const { id } = await act(() => makeRecording(script));
  await goTo(`/recording/${id}`);
}

beforeEach(() => {
  if (isAndroid) setAndroidVersion(34);
  jest.replaceProperty(RECOGNIZER, 'retryMs', 0);
});
afterEach(() => jest.restoreAllMocks());

describe('on screen', () => {
  test('acceptance 7: a free user transcribes 2 minutes, edits the text and exports it as a PDF', async () => {
    const script = talkFor(120);
    await openApp();
    await tap('Record');
    await waitFor(() => expect(useRecorder.getState().phase).toBe('recording'));
    speak(script);
    await tap('Stop');
    expect(await screen.findByRole('button', { name: 'Export as PDF' })).toBeDisabled();
    await tap('Transcribe');
    await see('Transcribed');
    expect(current()).toMatchObject({ durationSec: 120, transcriptState: 'done', resumeAt: null });
    expect(await screen.findByDisplayValue(script.join(' '))).toBeEnabled();

    const edited = `Zoë said: ${script.join(' ')}`;
    await type('Transcript', edited);
    await transcriptBecomes(edited);
    await tap('Export as PDF');
    await screen.findByRole('button', { name: 'Compress' });
    expect(documents.all()).toMatchObject([{ source: 'recording', title: current().title, pageCount: 1 }]);
    expect(textOfPdf(documents.all()[0])).toContain(edited);
  });

  test('a free transcript stops at 3 minutes and opens the Paywall; Premium carries on from there', async () => {
    const script = talkFor(200);
    await openRecordingOf(script);
    await tap('Transcribe');
    await screen.findByRole('button', { name: 'Subscribe' });
    const heardSeconds = recognizer.sessions.reduce((sum, { seconds }) => sum + seconds, 0);
    expect(heardSeconds).toBeGreaterThan(179.5);
    expect(heardSeconds).toBeLessThanOrEqual(180);
    expect(storedTranscriptOf(current())).toBe(script.slice(0, 281).join(' '));
    expect(wordsOf(current())).toEqual(script);

    await tap('Close');
    await see('Partial transcript: the first 3:00 of 3:20.');
    await type('Transcript', 'My summary:');
    await tap('Transcribe the rest');
    await tap('Subscribe');
    await transcriptBecomes(`My summary: ${script.slice(281).join(' ')}`);
    await see('Transcribed');
  });

  test('edits are replaced only after a question, and a failed save is shown and can be repeated', async () => {
    await openRecordingOf(['rent', 'paid']);
    await screen.findByDisplayValue('');
    injectFault('full');
    await type('Transcript', 'My notes');
    await see(/Your changes are not saved yet. There is not enough free space/);
    powerOn();
    await tap('Try again');
    await transcriptBecomes('My notes');
    await tap('Transcribe');
    await tap('Cancel');
    expect(recognizer.sessions).toEqual([]);
    await tap('Transcribe');
    await tap('Replace');
    await screen.findByDisplayValue('rent paid');
  });

  test('text is saved while the typing goes on', async () => {
    await openRecordingOf(['rent']);
    await screen.findByDisplayValue('');
    let typed = '';
    await waitFor(async () => {
      await type('Transcript', (typed += 'a'));
      expect(current().transcriptEdited).toBe(true);
    });
    expect(storedTranscriptOf(current())).toMatch(/^a+$/);
  });

  test('each obstacle has its own message', async () => {
    await openRecordingOf([2]);
    await tap('Transcribe');
    await see('No speech was found in this recording.');

    microphone.isAllowed = false;
    await tap('Transcribe');
    await see(/Transcription needs microphone access/);
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();

    microphone.isAllowed = true;
    await act(() => settings.update({ language: 'de-DE' }));
    await tap('Transcribe');
    await see(NOT_AVAILABLE);
    expect(current().transcriptState).toBe('failed');
    expect(recognizer.sessions).toHaveLength(1);
    if (!isAndroid) return;
    await tap('Download language');
    await see('German is ready. Tap Transcribe.');
    await tap('Transcribe');
    await waitFor(() => expect(recognizer.sessions[1]?.lang).toBe('de-DE'));
    await see('No speech was found in this recording.');
  });
});

describe('without a screen', () => {
  beforeEach(restart);

  test('speech, 10 seconds of silence, speech gives both parts once and in order', async () => {
    await makeRecording(['lease', 'starts', 'monday', 10, 'rent', 'is', 'paid']);
    await transcribeWhole();
    expect(storedTranscriptOf(current())).toBe('lease starts monday rent is paid');
    expect(filesOnDisk()).toEqual([current().audioUri, current().transcriptUri].sort());
    expect(filesOnDisk('cache').filter((name) => name.includes('piece'))).toEqual([]);
  });

  test('a recogniser that gives up in a silence loses nothing after it', async () => {
    await makeRecording([7, 'lease', 'starts', 9, 'rent', 'is', 'paid', 8]);
    recognizer.patienceSeconds = 5;
    await transcribeWhole();
    expect(current()).toMatchObject({ transcriptState: 'done', resumeAt: null });
    expect(storedTranscriptOf(current())).toBe('lease starts rent is paid');
  });

  test('nor does one that gives up after three seconds', async () => {
    await makeRecording(['lease', 5, 'rent', 5, 'is', 5, 'paid', 5, 'every', 5, 'month']);
    recognizer.patienceSeconds = 3;
    await transcribeWhole();
    expect(storedTranscriptOf(current())).toBe('lease rent is paid every month');
  });

  test('a silent minute between two pieces does not end the transcript', async () => {
    await makeRecording(['lease', 125, 'rent']);
    await transcribeWhole();
    expect(storedTranscriptOf(current())).toBe('lease rent');
  });

  test('an error midway keeps the text so far, and carrying on repeats none of it', async () => {
    await makeRecording(['monday', 60, ...THREE_PHRASES]);
    recognizer.faultAt = (phrase) => phrase >= 3 && 'client';
    await transcribeWhole();
    expect(current()).toMatchObject({ transcriptState: 'failed', transcriptProblem: 'failed' });
    expect(storedTranscriptOf(current())).toBe('monday lease starts rent is');

    recognizer.faultAt = () => null;
    await transcribeWhole({ resume: true });
    expect(current()).toMatchObject({ transcriptState: 'done', transcriptProblem: null, resumeAt: null });
    expect(storedTranscriptOf(current())).toBe('monday lease starts rent is every month');
  });

  test.each(['busy', 'hang'])('a recogniser that falters once (%s) is tried again', async (fault) => {
    jest.replaceProperty(RECOGNIZER, 'stallMs', 1500);
    await makeRecording(THREE_PHRASES);
    recognizer.faultAt = (phrase) => phrase === 1 && fault;
    await transcribeWhole();
    expect(storedTranscriptOf(current())).toBe('lease starts rent is every month');
    expect(recognizer.sessions).toHaveLength(2);
  });

  test('an unsupported language or system fails, and leaves the text that was there', async () => {
    const { id } = await makeRecording(['rent']);
    typeTranscript(id, 'My notes');
    await settings.update({ language: 'fi-FI' });
    await transcribeWhole();
    expect(current()).toMatchObject({ transcriptState: 'failed', transcriptProblem: 'unavailable' });
    expect(storedTranscriptOf(current())).toBe('My notes');
    if (!isAndroid) return;
    await settings.update({ language: 'en-US' });
    setAndroidVersion(32);
    await transcribeWhole();
    expect(current().transcriptProblem).toBe('unavailable');
  });

  describe('while the recogniser is at work', () => {
    let finished;
    beforeEach(async () => {
      await makeRecording(THREE_PHRASES);
      recognizer.faultAt = (phrase) => phrase === 1 && 'hang';
      finished = transcribeWhole().catch(() => {});
      await transcriptBecomes('lease starts');
    });

    test('a kill never leaves running, and keeps the text so far', async () => {
      expect(current().transcriptState).toBe('running');
      injectFault('kill');
      await stopTranscribing(current().id);
      await restart();
      expect(current()).toMatchObject({ transcriptState: 'failed', transcriptProblem: 'stopped' });
      expect(storedTranscriptOf(current())).toBe('lease starts');
    });

    test('another Recording has to wait, and deleting this one stops it and leaves no file', async () => {
      await expect(transcribe('other', {})).rejects.toThrow('Another recording is being transcribed');
      await deleteRecording(current());
      await finished;
      expect(recordings.all()).toEqual([]);
      expect(filesOnDisk()).toEqual([]);
    });
  });

  test('a long transcript is wrapped inside the margins of numbered pages, with every word once', async () => {
    const { id, title } = await makeRecording(['rent']);
    const words = Array.from(
      { length: 1500 },
      (_, index) => `${['Łódź', 'договор', '(rent)\\'][index % 3]}${index}`,
    );
    typeTranscript(id, `${words.join(' ')}\n\n${'x'.repeat(300)} 契約`);
    await saveTypedText(id);
    const document = await exportTranscript(id);
    const { pages, pageCount, repaired, warnings } = readPdf(diskPath(document.fileUri));
    expect({ pageCount, repaired, warnings }).toEqual({
      pageCount: document.pageCount,
      repaired: false,
      warnings: [],
    });
    expect(pageCount).toBeGreaterThan(3);
    expect(pages[0].lines[0].text).toBe(title);
    const lines = pages.flatMap((page) => page.lines);
    expect(lines.filter(({ box: [left, , right] }) => left < 55 || right > 540)).toEqual([]);
    const text = textOfPdf(document);
    expect(text.match(/(Łódź|договор|\(rent\)\\)\d+/g)).toEqual(words);
    expect(text.replaceAll(' ', '')).toContain(`${'x'.repeat(300)}契約${pageCount}/${pageCount}`);
  });
});
