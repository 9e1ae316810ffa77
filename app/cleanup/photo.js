export { AssetScreen as default } from '../../screens/cleanup/AssetScreen';
