// Also as @android: its recorder writes other files.
import { Platform } from 'react-native';
import { exportTranscript } from '../../../jobs/recording/exportTranscript';
import { deleteRecording } from '../../../jobs/recording/organizeRecording';
import { closeRecorder, pauseRecording, record, stopRecording } from '../../../jobs/recording/recorder';
import { transcribe } from '../../../jobs/recording/transcribe';
import { writeTranscript } from '../../../jobs/recording/transcriptText';
import { sweepFaults } from '../../support/faultSweep';
import { microphone, speak } from '../../support/microphone';
import { makeRecording, setAndroidVersion } from '../../support/recordings';
import { restart } from '../../support/restart';

beforeEach(async () => {
  if (Platform.OS === 'android') setAndroidVersion(34);
  await restart();
});

describe('a failure, a full disk or a kill at any operation leaves the old state or the new', () => {
  test.each([
    ['editing a transcript', ({ id }) => writeTranscript(id, 'The rent is due on Monday.')],
    ['exporting a transcript', ({ id }) => exportTranscript(id)],
    ['deleting a Recording', deleteRecording],
  ])('%s', async (_, change) => {
    const recording = await makeRecording(['lease', 'starts']);
    await writeTranscript(recording.id, 'The lease starts today.');
    await sweepFaults({ job: () => change(recording) });
  });

  test('transcribing again', async () => {
    const { id } = await makeRecording(['lease', 'starts', 3, 'monday']);
    await writeTranscript(id, 'The lease starts today.', { transcriptState: 'done', transcriptEdited: true });
    await sweepFaults({ job: () => transcribe(id, { maxSeconds: Infinity }) });
  });
});

test('whatever was said before a fault in the recorder is listed once, and plays', async () => {
  const outcomes = new Set();
  let reachedTheFile;
  await sweepFaults({
    async begin() {
      reachedTheFile = false;
      await record();
      speak(['lease', 'starts', 0.5]);
    },
    async job() {
      await pauseRecording();
      await record();
      // An interrupted write keeps its first half, which is silence here.
      speak([2, 'monday', 0.5]);
      reachedTheFile = [...microphone.recorders].some(({ seconds }) => seconds > 0);
      await stopRecording();
      await closeRecorder();
    },
    check({ recordings }) {
      outcomes.add(reachedTheFile);
      const words = recordings.flatMap((recording) => recording.words);
      expect(words).toEqual(reachedTheFile ? ['lease', 'starts', 'monday'] : ['lease', 'starts']);
    },
  });
  expect(outcomes).toEqual(new Set([true, false]));
});
