import { bundledFile } from '../../../../support/fonts';

export default bundledFile('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz');
