const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const { ROOT } = require('../support/commands');

const READING_FILES = {
  core: require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm'),
  model: path.join(ROOT, 'generated/models/eng.model'),
};
const FONT = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');

async function checkReading(ask) {
  const text = { text: 'The rent is due monthly', font: 'Inter 12', fontfile: FONT, dpi: 300 };
  const line = await sharp({ text }).negate().png().toBuffer();
  const margin = { top: 400, bottom: 400, left: 400, right: 400, background: 'white' };
  const image = await sharp(line).extend(margin).png().toBuffer();
  const read = (name) => (name === 'image' ? image : fs.readFileSync(READING_FILES[name])).toString('base64');
  const request = { task: 'readText', params: { language: 'eng', rotation: 0 }, asText: true };
  assert.match(JSON.stringify(await ask(request, { read })), /"monthly"/);
}

async function checkPhoneEngine(ask) {
  const red = sharp({ create: { width: 64, height: 32, channels: 3, background: 'red' } });
  const image = (await red.png().toBuffer()).toString('base64');
  const read = () => image;
  const params = { longSide: 32, rotation: 90, quality: 0.8 };
  const requestFor = (encoder) => ({ task: 'encodePicture', params: { ...params, encoder }, asText: true });

  for (const encoder of ['smallJpeg', 'quickJpeg']) {
    const { contents, message } = await ask(requestFor(encoder), { read });
    assert.ok(contents, `The phone engine failed. ${message}`);
    const jpeg = sharp(Buffer.from(contents.bytes, 'base64'));
    const { format, width, height } = await jpeg.metadata();
    assert.deepEqual({ format, width, height }, { format: 'jpeg', width: 16, height: 32 });
    assert.deepEqual((await jpeg.stats()).dominant, { r: 248, g: 8, b: 8 });
  }

  await checkReading(ask);

  // As in Lockdown Mode.
  const { failure } = await ask(requestFor('smallJpeg'), { read, workerPrelude: 'delete self.WebAssembly;' });
  assert.equal(failure, 'NoWebAssembly');
}

module.exports = { checkPhoneEngine };
