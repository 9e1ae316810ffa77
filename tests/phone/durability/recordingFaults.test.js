// Also as @android: its recorder writes other files.
import { Platform } from 'react-native';
import { exportTranscript } from '../../../jobs/recording/exportTranscript';
import { deleteRecording } from '../../../jobs/recording/organizeRecording';
import { closeRecorder, pauseRecording, record, stopRecording } from '../../../jobs/recording/recorder';
import { writeTranscript } from '../../../jobs/recording/transcriptText';
import { sweepFaults } from '../../support/faultSweep';
import { speak } from '../../support/microphone';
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
});

test('whatever was said before a fault in the recorder is listed and plays', async () => {
  await sweepFaults({
    async begin() {
      await record();
      speak(['lease', 'starts', 0.5]);
    },
    async job() {
      await pauseRecording();
      await record();
      speak(['monday', 0.5]);
      await stopRecording();
      await closeRecorder();
    },
    check({ recordings }) {
      const words = recordings.flatMap((recording) => recording.words);
      expect(words.filter((word) => word !== 'monday')).toEqual(['lease', 'starts']);
      expect(words.length).toBeLessThanOrEqual(3);
    },
  });
});
