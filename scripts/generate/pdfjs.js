// Packs pdf.js into one JSON file, since a web view on file:// can neither fetch nor import anything.
const fs = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');
const standIns = require('../../services/pdfRenderer/additions/standInFonts.json');
const { DECODERS, EDITS } = require('./pdfjs/edits');

const PDFJS = path.dirname(require.resolve('pdfjs-dist/package.json'));
const ADDITIONS = path.join(__dirname, '../../services/pdfRenderer/additions');
const OUTPUT = path.join(__dirname, '../../generated/pdfjs.json');

function edit(source, [pattern, replacement]) {
  const edited = source.replace(pattern, replacement);
  if (edited === source) throw new Error(`pdf.js no longer holds ${pattern}`);
  return edited;
}

/** A classic script. `define` swaps globals for members of `pdfjsHost`, which the renderer provides. */
function classicScript(part, file, define) {
  const source = EDITS[part].reduce(edit, fs.readFileSync(path.join(PDFJS, 'legacy/build', file), 'utf8'));
  const contents = `import * as additions from ${JSON.stringify(path.join(ADDITIONS, part))};\n${source}`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: PDFJS },
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    logLevel: 'error',
    define: { 'import.meta.url': '""', 'console.warn': 'pdfjsHost.warn', ...define },
  });
  return outputFiles[0].text;
}

const characterMaps = fs.readdirSync(path.join(PDFJS, 'cmaps')).filter((name) => name.endsWith('.bcmap'));

const ownData = [
  ...characterMaps.map((name) => `cmaps/${name}`),
  ...['Symbol', 'Dingbats'].map((name) => `standard_fonts/Foxit${name}.pfb`),
  ...DECODERS.map((name) => `wasm/${name}.wasm`),
].map((file) => path.join(PDFJS, file));

const standInFonts = Object.values(standIns.families).flatMap((family) =>
  standIns.subsets.flatMap((subset) =>
    ['400-normal', '400-italic', '700-normal', '700-italic'].map((style) =>
      require.resolve(`@fontsource/${family}/files/${family}-${subset}-${style}.woff2`),
    ),
  ),
);

fs.mkdirSync(path.dirname(OUTPUT), { recursive: true });
fs.writeFileSync(
  OUTPUT,
  JSON.stringify({
    library: classicScript('library', 'pdf.mjs', {
      'window.requestAnimationFrame': 'pdfjsHost.soon',
      'window.cancelAnimationFrame': 'pdfjsHost.ignore',
    }),
    worker: classicScript('worker', 'pdf.worker.mjs'),
    files: Object.fromEntries(
      [...ownData, ...standInFonts].map((file) => [path.basename(file), fs.readFileSync(file, 'base64')]),
    ),
  }),
);
