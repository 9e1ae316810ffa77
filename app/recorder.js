export { RecorderScreen as default } from '../screens/recording/RecorderScreen';
