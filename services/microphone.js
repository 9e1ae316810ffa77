import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import { AAC_BIT_RATE, METER, SAMPLE_RATE } from '../config/recording';
import { watchForCalls } from './callWatch';

const isAndroid = Platform.OS === 'android';

/** Where expo-audio puts its files, in the document folder. */
export const RECORDER_FOLDER = isAndroid ? 'Audio' : 'ExpoAudio';

// Both formats stay readable when the app is killed, which the usual M4A does not.
const ANDROID_FORMAT = {
  extension: '.aac',
  outputFormat: 'aac_adts',
  audioEncoder: 'aac',
  bitRate: AAC_BIT_RATE,
};
const IOS_FORMAT = {
  extension: '.wav',
  outputFormat: IOSOutputFormat.LINEARPCM,
  audioQuality: AudioQuality.MAX,
  bitRate: 16 * SAMPLE_RATE,
  linearPCMBitDepth: 16,
  linearPCMIsBigEndian: false,
  linearPCMIsFloat: false,
};

const OPTIONS = {
  ...(isAndroid ? ANDROID_FORMAT : IOS_FORMAT),
  sampleRate: SAMPLE_RATE,
  numberOfChannels: 1,
  isMeteringEnabled: true,
  directory: 'document',
};

/** `{ granted, worksWhileLocked }`. From Android 13, recording while locked needs a notification. */
export async function requestMicrophone() {
  const { granted } = await requestRecordingPermissionsAsync();
  const needsNotification = granted && isAndroid && Platform.Version >= 33;
  return {
    granted,
    worksWhileLocked: !needsNotification || (await requestNotificationPermissionsAsync()).granted,
  };
}

/**
 * Records a new file in RECORDER_FOLDER until the function that it resolves to is called. There is no
 * pause: the library resumes a paused recorder by itself after a call, and may overwrite its file.
 * `onEnd` says why the system ended it: 'interrupted', 'stopped' or 'failed'.
 */
export async function openMicrophone({ maxSeconds, worksWhileLocked, onReading, onEnd }) {
  await setAudioModeAsync({
    allowsRecording: true,
    allowsBackgroundRecording: worksWhileLocked,
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  const recorder = new AudioModule.AudioRecorder(OPTIONS);
  let stopWatching;
  try {
    await recorder.prepareToRecordAsync();
    if (isAndroid) stopWatching = await watchForCalls(() => onEnd('interrupted'));
    // Android runs no timers while locked, so the recorder itself has to keep the limit.
    recorder.record({ forDuration: maxSeconds });
  } catch (error) {
    stopWatching?.();
    recorder.release();
    throw error;
  }

  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished, hasError }) => {
    // Only Android has a Stop button outside the app.
    if (isFinished) onEnd(hasError ? 'failed' : isAndroid ? 'stopped' : 'interrupted');
  });
  const poll = setInterval(() => {
    if (recorder.isRecording) {
      const { durationMillis, metering = METER.noSignalDb } = recorder.getStatus();
      onReading({ seconds: durationMillis / 1000, decibels: metering });
    } else if (!isAndroid) {
      // A call stops an iPhone's recorder without an event.
      onEnd('interrupted');
    }
  }, METER.intervalMs);

  return async function close() {
    clearInterval(poll);
    subscription.remove();
    stopWatching?.();
    try {
      await recorder.stop();
    } finally {
      recorder.release();
    }
  };
}
