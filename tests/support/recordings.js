import fs from 'node:fs';
import { Platform } from 'react-native';
import { closeRecorder, record, stopRecording } from '../../jobs/recording/recorder';
import { recordings, useRecorder } from '../../stores/recordings';
import { decodeAudio } from './decodeAudio';
import { diskPath } from './device';
import { speak } from './microphone';
import { wordsIn } from './sound';

/** React Native's Jest preset gives Android no version. 33 is Android 13. */
export const setAndroidVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

/** Records a script from ./sound without a screen, and gives the Recording. */
export async function makeRecording(script) {
  await record();
  speak(script);
  await stopRecording();
  const { savedId } = useRecorder.getState();
  await closeRecorder();
  return recordings.get(savedId);
}

/** What a player would make of the Recording's file. */
export function wordsOf({ audioUri }) {
  const [{ samples }] = decodeAudio([fs.readFileSync(diskPath(audioUri))]);
  return wordsIn(samples).map(({ word }) => word);
}

export const storedTranscriptOf = ({ transcriptUri }) =>
  transcriptUri ? fs.readFileSync(diskPath(transcriptUri), 'utf8') : '';
