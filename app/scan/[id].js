export { PageReviewScreen as default } from '../../screens/scan/PageReviewScreen';
