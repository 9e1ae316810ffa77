import { Asset } from 'expo-asset';

export const locateBundledFile = async (asset) => new URL(Asset.fromModule(asset).uri, location.href).href;
