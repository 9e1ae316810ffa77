// A browser's MediaRecorder keeps everything in memory and makes files that cannot be joined. So this
// takes the samples itself and saves them as it goes, in the format that an iPhone records.
import { requestRecordingPermissionsAsync } from 'expo-audio';
import pLimit from 'p-limit';
import { METER, SAMPLE_RATE } from '../config/recording';
import { wavHeader } from '../lib/audio/wav';
import { writeFile } from './files';

export const RECORDER_FOLDER = 'Audio';

const CHUNK_SAMPLES = (SAMPLE_RATE * METER.intervalMs) / 1000;
const CHUNKS_PER_SAVE = 10;
// A browser can only rewrite a file whole, so each is kept short.
const CHUNKS_PER_FILE = 1200;

// The filters meant for calls would remove every voice but the nearest.
const UNFILTERED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

const TAP_SOURCE = `registerProcessor('tap', class extends AudioWorkletProcessor {
  chunk = [];
  process([[samples = []]]) {
    for (const sample of samples) {
      this.chunk.push(Math.max(-1, Math.min(1, sample)) * 32767);
      if (this.chunk.length === ${CHUNK_SAMPLES}) this.port.postMessage(Int16Array.from(this.chunk.splice(0)));
    }
    return true;
  }
});`;

function decibelsOf(chunk) {
  const power = chunk.reduce((sum, sample) => sum + sample * sample, 0) / chunk.length;
  return Math.max(METER.noSignalDb, 10 * Math.log10(power / 32767 ** 2));
}

export async function requestMicrophone() {
  return { granted: (await requestRecordingPermissionsAsync()).granted, worksWhileLocked: true };
}

export async function openMicrophone({ maxSeconds, onReading, onEnd }) {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(TAP_SOURCE)}`);
  const stream = await navigator.mediaDevices.getUserMedia({ audio: UNFILTERED });
  const [input] = stream.getAudioTracks();
  const tap = new AudioWorkletNode(context, 'tap', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  context.createMediaStreamSource(stream).connect(tap);

  const inTurn = pLimit(1);
  let chunks = [];
  let chunkCount = 0;
  let path;

  function save() {
    const file = new Blob([wavHeader(SAMPLE_RATE, 2 * CHUNK_SAMPLES * chunks.length), ...chunks]);
    return inTurn(writeFile, path, file);
  }

  tap.port.onmessage = ({ data: chunk }) => {
    if (chunkCount % CHUNKS_PER_FILE === 0) [path, chunks] = [`${RECORDER_FOLDER}/${Date.now()}.wav`, []];
    chunks.push(chunk);
    chunkCount += 1;
    if (chunkCount % CHUNKS_PER_SAVE === 0) save().catch(() => onEnd('failed'));
    const seconds = (chunkCount * CHUNK_SAMPLES) / SAMPLE_RATE;
    onReading({ seconds, decibels: decibelsOf(chunk) });
    if (seconds >= maxSeconds) onEnd('stopped');
  };
  input.onended = () => onEnd('interrupted');

  return async function close() {
    tap.port.onmessage = null;
    input.stop();
    await context.close();
    if (path) await save();
  };
}
