import { gunzipSync } from 'fflate';
import createCore from 'tesseract.js-core/tesseract-core-simd-lstm';
import { failAs } from '../failure';

const LSTM_ONLY = 1;
const UPRIGHT = 1;
const MARGIN = 8;
// Tesseract's usual layout analysis takes much of a photographed page for pictures.
const LAYOUT = { sparse: 11, oneLine: 7 };
const SETTINGS = {
  user_defined_dpi: '300',
  // Sauvola's threshold keeps a receipt's faint print beside a dark desk.
  thresholding_method: '2',
  thresholding_kfactor: '0.2',
  // Sideways text is found by turning the page, which gives it true boxes.
  textord_tabfind_vertical_text: '0',
};

let core;
let loaded;

async function load(language, read) {
  const silent = { print() {}, printErr() {} };
  core ??= await createCore({ wasmBinary: await read('core'), ...silent }).catch(failAs('NoWebAssembly'));
  if (loaded) core.destroy(loaded.api);
  const [api, path] = [new core.TessBaseAPI(), `/${language}.traineddata`];
  core.FS.writeFile(path, gunzipSync(await read('model')));
  if (api.Init('/', language, LSTM_ONLY) !== 0) throw new Error(`The model for ${language} is damaged`);
  core.FS.unlink(path);
  for (const [name, value] of Object.entries(SETTINGS)) api.SetVariable(name, value);
  return { api, language };
}

/** The picture in the middle of white paper that has room for it to turn. */
function asPgm({ data, width, height }, slant) {
  const [left, top] = [height, width].map(
    (side) => Math.ceil((side / 2) * Math.abs(Math.sin(slant))) + MARGIN,
  );
  const size = { width: width + 2 * left, height: height + 2 * top };
  const header = new TextEncoder().encode(`P5 ${size.width} ${size.height} 255\n`);
  const file = new Uint8Array(header.length + size.width * size.height).fill(255);
  file.set(header);
  for (let y = 0; y < height; y++) {
    file.set(data.subarray(y * width, (y + 1) * width), header.length + (top + y) * size.width + left);
  }
  return { file, ...size };
}

/** A line's words, each as high as the line's type, whichever letters it has. */
function wordsOf({ words, baseline, rowAttributes: { rowHeight, descenders } }) {
  const slope = (baseline.y1 - baseline.y0) / (baseline.x1 - baseline.x0 || 1);
  return words
    .filter(({ text }) => text.trim())
    .map(({ text, confidence, bbox: { x0, x1, y0, y1 } }) => {
      const bottom = baseline.y0 + slope * ((x0 + x1) / 2 - baseline.x0) + descenders;
      // On a curved page, a word strays from the straight baseline.
      const middle = Math.min(Math.max(bottom - rowHeight / 2, (2 * y0 + y1) / 3), (y0 + 2 * y1) / 3);
      return { text, confidence, slope, x: x0, y: middle - rowHeight / 2, width: x1 - x0, height: rowHeight };
    });
}

/**
 * Gives `recognize(grayPicture, slant)`, which levels the picture and finds `pieces` of lines, in no order:
 * lists of words, with boxes measured from the middle of the levelled picture. Until the next picture,
 * `readLine(box)` gives the words in a box of this one.
 */
export async function openTesseract(language, read) {
  if (loaded?.language !== language) loaded = await load(language, read);
  const { api } = loaded;
  return (picture, slant) => {
    const { file, width, height } = asPgm(picture, slant);
    core.FS.writeFile('/input', file);
    if (api.SetImageFile(UPRIGHT, -slant) !== 0) throw new Error('Tesseract did not take the picture');
    core.FS.unlink('/input');

    function piecesBy(layout) {
      api.SetPageSegMode(layout);
      api.Recognize(null);
      const paragraphs = JSON.parse(api.GetJSONText()).blocks.flatMap((block) => block.paragraphs);
      const fromMiddle = (word) => ({ ...word, x: word.x - width / 2, y: word.y - height / 2 });
      const pieces = paragraphs.flatMap(({ lines }) => lines.map((line) => wordsOf(line).map(fromMiddle)));
      return pieces.filter((piece) => piece.length > 0);
    }

    function readLine(box) {
      const within = (place, side) => Math.round(Math.min(Math.max(place + side / 2, 0), side));
      const [left, top] = [within(box.left, width), within(box.top, height)];
      api.SetRectangle(left, top, within(box.right, width) - left, within(box.bottom, height) - top);
      return piecesBy(LAYOUT.oneLine).flat();
    }
    return { pieces: piecesBy(LAYOUT.sparse), readLine };
  };
}
