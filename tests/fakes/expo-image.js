import fs from 'node:fs';
import { View } from 'react-native';
import sharp from 'sharp';
import { diskPath } from '../support/device';
import { FakeBitmap } from '../support/FakeBitmap';

/** The URIs of which the library holds a copy on disk. */
export const imageDiskCache = new Set();

export const Image = (props) => <View {...props} />;

/** Decodes upright, and scales down but never up. */
Image.loadAsync = async (source, { maxWidth, maxHeight } = {}) => {
  const uri = source.uri ?? source;
  try {
    const upright = sharp(fs.readFileSync(diskPath(uri))).autoOrient();
    const image = await FakeBitmap.from(
      upright.resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true }),
    );
    imageDiskCache.add(uri);
    return image;
  } catch (cause) {
    throw new Error('Failed to load an image', { cause });
  }
};

Image.clearDiskCache = async () => {
  imageDiskCache.clear();
  return true;
};

Image.clearMemoryCache = async () => true;
