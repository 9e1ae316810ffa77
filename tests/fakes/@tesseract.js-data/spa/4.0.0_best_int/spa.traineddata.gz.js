import { bundledFile } from '../../../../support/fonts';

export default bundledFile('@tesseract.js-data/spa/4.0.0_best_int/spa.traineddata.gz');
