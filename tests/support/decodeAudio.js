import { execFileSync } from 'node:child_process';
import path from 'node:path';
import v8 from 'node:v8';
import { WaveFile } from 'wavefile';

// Decoders that share no code with the app, and that believe a file's headers as a player does.

function decodeWav(file) {
  const { fmt, data } = new WaveFile(file);
  const pcm = new Int16Array(Uint8Array.from(data.samples).buffer, 0, data.chunkSize >> 1);
  return { sampleRate: fmt.sampleRate, samples: new Float32Array(pcm).map((sample) => sample / 32768) };
}

/** `{ sampleRate, samples }` of each file. The AAC decoder withholds a file's first frame. */
export function decodeAudio(files) {
  if (files[0].toString('latin1', 0, 4) === 'RIFF') return files.map(decodeWav);
  const options = { input: v8.serialize(files), maxBuffer: Infinity };
  return v8.deserialize(execFileSync(process.execPath, [path.join(__dirname, 'aacDecoder.mjs')], options));
}
