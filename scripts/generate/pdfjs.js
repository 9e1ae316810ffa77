// Packs pdf.js into one JSON file, since a web view on file:// can neither fetch nor import anything.
const fs = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const PDFJS = path.dirname(require.resolve('pdfjs-dist/package.json'));
const OUTPUT = path.join(__dirname, '../../generated/pdfjs.json');
const DECODERS = ['openjpeg', 'jbig2'];

const read = (file, encoding) => fs.readFileSync(path.join(PDFJS, file), encoding);

/** A classic script. `define` swaps globals for members of `pdfjsHost`, which the renderer provides. */
function classicScript(contents, define) {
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

function edit(source, pattern, replace) {
  if (!pattern.test(source)) throw new Error(`pdf.js no longer holds ${pattern}`);
  return source.replace(pattern, replace);
}

/** WebKit rejects the JPEG 2000 wasm, and pdf.js then imports a plain decoder by URL: build those in. */
function withDecoders(source) {
  const importByUrl = /await import\([^`]*`\$\{WasmImage\.#wasmUrl\}\$\{this\._noWasmFilename\}`\)/;
  const files = DECODERS.map((name) => `${name}_nowasm_fallback.js`);
  const table = files.map((file) => `'${file}': () => require('./wasm/${file}')`).join(',');
  return edit(source, importByUrl, () => `({${table}})[this._noWasmFilename]()`);
}

/** Closing a file that is still loading makes the worker throw where nothing can catch it. */
function closingQuietly(source) {
  const throwsWhenClosed =
    /(loadDocument\(false\)\.then\(onSuccess, function \(reason\) \{\s*)ensureNotTerminated\(\);/;
  return edit(source, throwsWhenClosed, '$1if (terminated) return;');
}

/** pdf.js looks for signatures only in a form with SigFlags, which signers may leave out. */
const findingEverySignature = (source) =>
  edit(source, /!formInfo\.hasSignatures \|\| (!formInfo\.hasFields)/, '$1');

const worker = findingEverySignature(
  closingQuietly(withDecoders(read('legacy/build/pdf.worker.mjs', 'utf8'))),
);

const filesIn = (folder) =>
  fs
    .readdirSync(path.join(PDFJS, folder))
    .filter((name) => !name.startsWith('LICENSE'))
    .map((name) => `${folder}/${name}`);

const data = [
  ...filesIn('cmaps'),
  ...filesIn('standard_fonts'),
  ...DECODERS.map((name) => `wasm/${name}.wasm`),
];

fs.mkdirSync(path.dirname(OUTPUT), { recursive: true });
fs.writeFileSync(
  OUTPUT,
  JSON.stringify({
    library: classicScript(read('legacy/build/pdf.mjs', 'utf8'), {
      'window.requestAnimationFrame': 'pdfjsHost.soon',
      'window.cancelAnimationFrame': 'pdfjsHost.ignore',
    }),
    worker: classicScript(worker),
    files: Object.fromEntries(data.map((file) => [path.basename(file), read(file, 'base64')])),
  }),
);
