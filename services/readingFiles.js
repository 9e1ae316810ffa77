import deu from '@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz';
import eng from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
import fra from '@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz';
import ita from '@tesseract.js-data/ita/4.0.0_best_int/ita.traineddata.gz';
import por from '@tesseract.js-data/por/4.0.0_best_int/por.traineddata.gz';
import spa from '@tesseract.js-data/spa/4.0.0_best_int/spa.traineddata.gz';
import core from 'tesseract.js-core/tesseract-core-simd-lstm.wasm';
import { locateBundledFile } from './bundledFiles';

const MODELS = { deu, eng, fra, ita, por, spa };

/** The locations of what the engine needs to read a language. They are assets, and so in no script. */
export const readingFiles = async (language) => ({
  core: await locateBundledFile(core),
  model: await locateBundledFile(MODELS[language]),
});
