import { Camera } from 'expo-camera';
import { pickPhotos } from './photoPicker';

/** A file chooser stands for the document camera. It never asks for the camera, but respects a refusal. */
export async function scanPages() {
  const { status } = await Camera.getCameraPermissionsAsync();
  return status === 'denied' ? { obstacle: 'denied' } : { files: await pickPhotos() };
}

// A browser makes no copies of chosen files.
export const findLeftoverScans = async () => [];
export const clearLibraryCaches = async () => {};
