import { Asset } from 'expo-asset';
import { readBytes } from './files';

export const readBundledFile = (asset) => readBytes(new URL(Asset.fromModule(asset).uri, location.href).href);
