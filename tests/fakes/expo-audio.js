import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { diskPath, operate } from '../support/device';
import { FakeEmitter } from '../support/FakeEmitter';
import { microphone } from '../support/microphone';
import { APPLE_HEADER_BYTES, CELL_SECONDS, adtsOf, appleWavHeader, pcmOf } from '../support/sound';

// Follows AudioRecorder and AudioModule, in Swift and in Kotlin, and writes the files that they write.

const isAndroid = Platform.OS === 'android';

export const AudioQuality = { MAX: 0x7f };
export const IOSOutputFormat = { LINEARPCM: 'lpcm' };

const permission = (granted) => ({ granted, status: granted ? 'granted' : 'denied' });

export const requestRecordingPermissionsAsync = async () => permission(microphone.isAllowed);

export async function requestNotificationPermissionsAsync() {
  if (!isAndroid) throw new Error('`requestNotificationPermissionsAsync` is only available on Android.');
  return permission(microphone.notificationsAllowed);
}

/** A mode replaces the last one, and on iOS a mode without recording stops every recorder. */
export async function setAudioModeAsync(mode) {
  if (!isAndroid && mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
  microphone.mode = mode;
  if (!isAndroid && !mode.allowsRecording) microphone.recorders.forEach((recorder) => recorder.finish());
}

class AudioRecorder extends FakeEmitter {
  state = 'idle';
  seconds = 0;

  constructor(options) {
    super();
    const format = `${options.outputFormat} ${options.extension} ${options.sampleRate} ${options.numberOfChannels}`;
    if (format !== (isAndroid ? 'aac_adts .aac 16000 1' : 'lpcm .wav 16000 1'))
      throw new Error(`Not faked: ${format}`);
    const folder = `${options.directory === 'document' ? '' : 'cache/'}${isAndroid ? 'Audio' : 'ExpoAudio'}`;
    this.file = diskPath(`${folder}/recording-${randomUUID()}${options.extension}`);
    this.options = options;
    microphone.recorders.add(this);
  }

  get isRecording() {
    return this.state === 'recording';
  }

  async prepareToRecordAsync() {
    if (!microphone.isAllowed) throw new Error('Recording permission has not been granted');
    if (!isAndroid && microphone.isInCall) throw new Error('Failed to configure audio session');
    const needsNotification =
      isAndroid && Platform.Version >= 33 && microphone.mode.allowsBackgroundRecording;
    if (needsNotification && !microphone.notificationsAllowed)
      throw new Error('POST_NOTIFICATIONS is not granted');
    operate('start recording', { grows: true }, () => {
      fs.mkdirSync(path.dirname(this.file), { recursive: true });
      fs.writeFileSync(this.file, isAndroid ? '' : appleWavHeader(0));
    });
    this.state = 'prepared';
  }

  record({ forDuration = Infinity } = {}) {
    if (this.state !== 'prepared' && this.state !== 'paused') return;
    this.stopsAt = this.seconds + forDuration;
    this.state = 'recording';
  }

  getStatus() {
    const isMetered = this.options.isMeteringEnabled && this.isRecording;
    const metering = microphone.isInCall ? -160 : microphone.decibels;
    return {
      isRecording: this.isRecording,
      durationMillis: 1000 * this.seconds,
      ...(isMetered && { metering }),
    };
  }

  finish(hasError = false) {
    if (this.state !== 'recording' && this.state !== 'paused') return;
    this.state = 'stopped';
    this.seconds = 0;
    this.emit('recordingStatusUpdate', { isFinished: true, hasError });
    if (isAndroid || hasError) return;
    operate('close recording', {}, () => {
      const header = appleWavHeader(fs.statSync(this.file).size - APPLE_HEADER_BYTES);
      fs.writeFileSync(this.file, header, { flag: 'r+' });
    });
  }

  async stop() {
    this.finish();
  }

  release() {
    microphone.recorders.delete(this);
  }

  onSound(script) {
    if (!this.isRecording) return;
    const cells = script.flatMap((item) =>
      typeof item === 'number' ? new Array(Math.round(item / CELL_SECONDS)).fill(CELL_SECONDS) : item,
    );
    const heard = cells.slice(0, Math.round((this.stopsAt - this.seconds) / CELL_SECONDS));
    const bytes = isAndroid ? adtsOf(heard) : pcmOf(heard);
    const append = (part) => fs.appendFileSync(this.file, part);
    try {
      const halfDone = () => append(bytes.subarray(0, (bytes.length >> 1) + 1));
      operate('record', { grows: true, halfDone }, () => append(bytes));
      this.seconds += heard.length * CELL_SECONDS;
      if (heard.length < cells.length) this.finish();
    } catch {
      this.finish(true);
    }
  }

  // Android's recorder carries on through a call. iOS's pauses without an event, and afterwards resumes
  // any paused recorder, which is reported to start its file again.
  onCallBegan() {
    if (!isAndroid && this.isRecording) this.state = 'paused';
  }

  onCallEnded() {
    if (isAndroid || this.state !== 'paused') return;
    fs.truncateSync(this.file, APPLE_HEADER_BYTES);
    this.state = 'recording';
  }

  onBackground() {
    if (!microphone.mode.allowsBackgroundRecording && this.isRecording) this.state = 'paused';
  }

  onForeground() {
    if (!microphone.mode.allowsBackgroundRecording && this.state === 'paused') this.state = 'recording';
  }

  onNotificationStop() {
    this.finish();
  }
}

export const AudioModule = { AudioRecorder };

class AudioPlayer extends FakeEmitter {
  currentStatus = { playing: false, currentTime: 0, duration: 0, error: null };

  constructor(source) {
    super();
    this.uri = source?.uri;
    microphone.players.add(this);
  }

  update(change) {
    this.currentStatus = { ...this.currentStatus, ...change };
    this.emit('playbackStatusUpdate', this.currentStatus);
  }

  play() {
    if (!this.uri) return;
    // Neither player throws: a file that cannot be read is told in the status.
    const isPlayable = fs.statSync(diskPath(this.uri), { throwIfNoEntry: false })?.size > 0;
    this.update(isPlayable ? { playing: true } : { error: isAndroid ? 'Source error' : 'Cannot Open' });
  }

  pause() {
    this.update({ playing: false });
  }

  async seekTo(currentTime) {
    this.update({ currentTime });
  }

  remove() {
    microphone.players.delete(this);
  }

  release() {
    this.remove();
  }

  // A player that mixes with others holds no audio focus, and so hears of no call.
  onCallBegan() {
    if (this.currentStatus.playing && microphone.mode.interruptionMode === 'doNotMix') this.pause();
  }

  onBackground() {
    if (this.currentStatus.playing && !microphone.mode.shouldPlayInBackground) this.pause();
  }
}

export const createAudioPlayer = (source) => new AudioPlayer(source);

export function useAudioPlayer(source) {
  const uri = source?.uri;
  const player = useMemo(() => new AudioPlayer({ uri }), [uri]);
  useEffect(() => () => player.release(), [player]);
  return player;
}

export function useAudioPlayerStatus(player) {
  const [status, setStatus] = useState(player.currentStatus);
  useEffect(() => player.addListener('playbackStatusUpdate', setStatus).remove, [player]);
  return status;
}
