export { CodesScreen as default } from '../../screens/codes/CodesScreen';
