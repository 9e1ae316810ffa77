import { Asset } from 'expo-asset';

/** The location of an imported asset. The "download" is from the app's own bundle. */
export const locateBundledFile = async (asset) => (await Asset.fromModule(asset).downloadAsync()).localUri;
