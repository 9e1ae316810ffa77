import { bundledFile } from '../../../../support/fonts';

export default bundledFile('@tesseract.js-data/ita/4.0.0_best_int/ita.traineddata.gz');
