// Reads serialised AAC or M4A files on stdin and answers with their samples. It runs in a process of
// its own because Jest cannot load the decoder's module format.
import fs from 'node:fs';
import v8 from 'node:v8';
import decode from '@audio/decode-aac';

const decoded = [];
for (const file of v8.deserialize(fs.readFileSync(0))) {
  const { channelData, sampleRate } = await decode(Uint8Array.from(file));
  // FAAD doubles every rate up to 24 kHz, in case the stream turns out to be HE-AAC.
  decoded.push({ sampleRate: sampleRate / 2, samples: channelData[0].filter((_, index) => index % 2 === 0) });
}
process.stdout.write(v8.serialize(decoded));
