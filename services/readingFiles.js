import core from 'tesseract.js-core/tesseract-core-simd-lstm.wasm';
import deu from '../generated/models/deu.model';
import eng from '../generated/models/eng.model';
import fra from '../generated/models/fra.model';
import ita from '../generated/models/ita.model';
import por from '../generated/models/por.model';
import spa from '../generated/models/spa.model';
import { locateBundledFile } from './bundledFiles';

const MODELS = { deu, eng, fra, ita, por, spa };

/** The locations of what the engine needs to read a language. They are assets, and so in no script. */
export const readingFiles = async (language) => ({
  core: await locateBundledFile(core),
  model: await locateBundledFile(MODELS[language]),
});
