export { GroupScreen as default } from '../../screens/cleanup/GroupScreen';
