export { CameraScreen as default } from '../screens/scan/camera/CameraScreen';
