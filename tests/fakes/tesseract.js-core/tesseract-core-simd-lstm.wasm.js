import { bundledFile } from '../../support/fonts';

export default bundledFile('tesseract.js-core/tesseract-core-simd-lstm.wasm');
