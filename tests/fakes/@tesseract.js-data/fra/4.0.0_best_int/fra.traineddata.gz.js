import { bundledFile } from '../../../../support/fonts';

export default bundledFile('@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz');
