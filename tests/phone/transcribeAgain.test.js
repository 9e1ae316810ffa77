import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FREE_LIMITS } from '../../config/premium';
import { RECOGNIZER } from '../../config/recording';
import { stopTranscribing, transcribe } from '../../jobs/recording/transcribe';
import { saveTypedText, typeTranscript } from '../../jobs/recording/transcriptText';
import { entitlementUntil } from '../../lib/premium/allowance';
import { premium } from '../../stores/premium';
import { recordings } from '../../stores/recordings';
import { goTo, openApp, see, tap, type } from '../support/app';
import { injectFault } from '../support/device';
import { microphone } from '../support/microphone';
import { recognizer } from '../support/recognizer';
import { makeRecording, setAndroidVersion, storedTranscriptOf } from '../support/recordings';
import { restart } from '../support/restart';

const WHOLE = 'lease starts rent is every month';
const EDITED = 'The lease starts. Rent is due every month.';

let id;
const stored = () => storedTranscriptOf(recordings.get(id));
const transcribeWhole = (options) => transcribe(id, { maxSeconds: Infinity, ...options });
const setPremiumHours = (hours) =>
  act(() =>
    premium.update({ entitlement: entitlementUntil('weekly', new Date(Date.now() + hours * 3_600_000)) }),
  );

/** From now on, the recogniser gives this many phrases and then only `fault`. Gives a wait for that. */
function faultAfter(phrases, fault) {
  recognizer.phraseCount = 0;
  recognizer.faultAt = (phrase) => phrase >= phrases && fault;
  return () => waitFor(() => expect(recognizer.phraseCount).toBeGreaterThan(phrases));
}

async function edit(text) {
  typeTranscript(id, text);
  await saveTypedText(id);
}

async function openRecording() {
  await openApp();
  await goTo(`/recording/${id}`);
}

beforeEach(async () => {
  if (Platform.OS === 'android') setAndroidVersion(34);
  jest.replaceProperty(RECOGNIZER, 'retryMs', 0);
  await restart();
  ({ id } = await makeRecording(['lease', 'starts', 3, 'rent', 'is', 3, 'every', 'month']));
});
afterEach(() => jest.restoreAllMocks());

test('any transcript is replaced only after a question, and outlives Cancel and a failure', async () => {
  await transcribeWhole();
  await openRecording();
  await tap('Transcribe');
  await see('Replace the transcript?');
  await tap('Cancel');
  await type('Transcript', EDITED);

  const hung = faultAfter(1, 'hang');
  await tap('Transcribe');
  await see('Replace your edits?');
  await tap('Replace');
  await hung();
  await see('Transcribing');
  await tap('Cancel');
  await see('Transcribed');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(screen.getByDisplayValue(EDITED)).toBeEnabled();

  faultAfter(1, 'client');
  await tap('Transcribe');
  await tap('Replace');
  await see(/The speech recogniser stopped working/);
  expect(stored()).toBe(EDITED);

  faultAfter(Infinity);
  await tap('Transcribe');
  await tap('Replace');
  await screen.findByDisplayValue(WHOLE);
  await see('Transcribed');
});

test('a kill while transcribing again leaves the Recording as it was', async () => {
  await transcribeWhole();
  await edit(EDITED);
  const before = recordings.get(id);
  const hung = faultAfter(1, 'hang');
  transcribeWhole().catch(() => {});
  await hung();
  injectFault('kill');
  await stopTranscribing(id);
  await restart();
  expect(recordings.get(id)).toEqual(before);
  expect(stored()).toBe(EDITED);
});

test('a cancelled first run is no failure, and carrying on after an edit repeats nothing', async () => {
  await openRecording();
  for (const [phrases, state] of [
    [0, 'none'],
    [2, 'done'],
  ]) {
    const hung = faultAfter(phrases, 'hang');
    await tap('Transcribe');
    await hung();
    await tap('Cancel');
    await screen.findByRole('button', { name: 'Transcribe' });
    expect(recordings.get(id)).toMatchObject({ transcriptState: state, transcriptProblem: null });
  }
  await screen.findByDisplayValue('lease starts rent is');
  await type('Transcript', 'Our lease begins. The rent is');
  faultAfter(Infinity);
  await tap('Transcribe the rest');
  await see('Transcribed');
  expect(stored()).toBe('Our lease begins. The rent is every month');
});

test('nor does it after several edits, or when the sound is heard again in shorter pieces @android', async () => {
  faultAfter(1, 'client');
  await transcribeWhole();
  await edit('One.');
  faultAfter(2, 'client');
  await transcribeWhole({ resume: true });
  expect(stored()).toBe('One.\n\nrent is');
  await edit('One, two,');
  faultAfter(Infinity);
  recognizer.patienceSeconds = 3;
  await transcribeWhole({ resume: true });
  expect(stored()).toBe('One, two, every month');
});

describe('with a Recording over the free limit', () => {
  beforeEach(() => void jest.replaceProperty(FREE_LIMITS, 'transcriptionSeconds', 3));

  test('a whole transcript is never replaced by a cut one once Premium has lapsed', async () => {
    await transcribeWhole();
    await edit(EDITED);
    await openRecording();
    await setPremiumHours(1);
    await tap('Transcribe');
    await see('Replace your edits?');
    await setPremiumHours(-1);
    await tap('Replace');
    await see(/^Free transcription covers/);
    await tap('Close');
    await tap('Transcribe');
    await see(/^Free transcription covers/);
    expect(stored()).toBe(EDITED);
    await tap('Subscribe');
    await tap('Replace');
    await screen.findByDisplayValue(WHOLE);
    await see('Transcribed');
  });

  test('typed notes do not stand in the way of the free part, even after a refusal', async () => {
    await edit('My notes');
    microphone.isAllowed = false;
    await transcribe(id, { maxSeconds: 3 });
    microphone.isAllowed = true;
    await transcribe(id, { maxSeconds: 3 });
    expect(stored()).toBe('lease starts');
  });
});
