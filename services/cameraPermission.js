import { Camera } from 'expo-camera';

/** Asks the user if the system still may. True when the camera can be used. */
export const requestCamera = async () => (await Camera.requestCameraPermissionsAsync()).granted;

/** The same answer without asking. */
export const isCameraAllowed = async () => (await Camera.getCameraPermissionsAsync()).granted;
