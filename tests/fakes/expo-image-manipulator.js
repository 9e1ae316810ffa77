import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { operate } from '../support/device';
import { FakeBitmap } from '../support/FakeBitmap';
import { putFile } from '../support/libraryFiles';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

class ImageRef extends FakeBitmap {
  /** Like the phones' encoders, JPEG shows transparent pixels as black. */
  async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
    const encoder =
      format === SaveFormat.PNG
        ? this.toSharp().png({ compressionLevel: 1 })
        : this.toSharp()
            .flatten()
            .jpeg({ quality: Math.trunc(compress * 100) });
    const bytes = await encoder.toBuffer();
    const put = (contents) => putFile('cache', `ImageManipulator/${randomUUID()}.${format}`, contents);
    let uri;
    try {
      uri = operate('save image', { grows: true }, () => put(bytes));
    } catch (error) {
      // Android's encoder only returns false on a full disk, and the library does not look.
      if (Platform.OS !== 'android' || !error.message.includes('ENOSPC')) throw error;
      uri = put(bytes.subarray(0, bytes.length >> 1));
    }
    return { uri, width: this.width, height: this.height };
  }
}

class Context {
  steps = [];

  constructor(source) {
    this.source = source;
  }

  resize({ width, height }) {
    this.steps.push((image) => image.resize(width, height, { fit: 'fill' }));
    return this;
  }

  rotate(degrees) {
    this.steps.push((image) => image.rotate(degrees));
    return this;
  }

  renderAsync() {
    return FakeBitmap.from(
      this.steps.reduce((image, step) => step(image), this.source.toSharp()),
      ImageRef,
    );
  }

  release() {}
}

export const ImageManipulator = { manipulate: (source) => new Context(source) };
