import { Camera } from 'expo-camera';

/** A browser has no document camera. */
export async function scanPages() {
  const { status } = await Camera.getCameraPermissionsAsync();
  return { obstacle: status === 'denied' ? 'denied' : 'unavailable' };
}

// A browser makes no copies of chosen files.
export const findLeftoverScans = async () => [];
export const clearLibraryCaches = async () => {};
