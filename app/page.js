export { PageScreen as default } from '../screens/document/PageScreen';
