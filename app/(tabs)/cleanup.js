export { CleanupScreen as default } from '../../screens/cleanup/CleanupScreen';
