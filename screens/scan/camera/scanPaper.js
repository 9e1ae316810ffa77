import { router } from 'expo-router';
import { capturePages } from '../../../jobs/scan/capturePages';

/** The system scanner's pages. Without one it gives none, and opens CameraScreen with `params`. */
export const scanPaper = (params) => capturePages(() => router.navigate({ pathname: '/camera', params }));
