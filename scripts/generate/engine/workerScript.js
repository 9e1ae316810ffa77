const path = require('node:path');
const { buildSync } = require('esbuild');

/** engine/worker.js as one classic script, in which an imported .wasm file is its bytes. */
function workerScript() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, '../../../engine/worker.js')],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: 'es2020',
    logLevel: 'error',
    // Emscripten's loaders ask for these only in Node.
    external: ['crypto', 'fs', 'path'],
    loader: { '.wasm': 'binary' },
    define: { 'import.meta.url': '"file:///"' },
  });
  return outputFiles[0].text;
}

module.exports = { workerScript };
