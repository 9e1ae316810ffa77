import { bundledFile } from '../../../../support/fonts';

export default bundledFile('@tesseract.js-data/por/4.0.0_best_int/por.traineddata.gz');
