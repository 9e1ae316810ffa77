const assert = require('node:assert/strict');
const sharp = require('sharp');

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

  // As in Lockdown Mode.
  const { failure } = await ask(requestFor('smallJpeg'), { read, workerPrelude: 'delete self.WebAssembly;' });
  assert.equal(failure, 'NoWebAssembly');
}

module.exports = { checkPhoneEngine };
