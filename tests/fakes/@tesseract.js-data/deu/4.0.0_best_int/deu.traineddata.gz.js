import { bundledFile } from '../../../../support/fonts';

export default bundledFile('@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz');
