const fs = require('node:fs');
const path = require('node:path');
const { ROOT } = require('./commands');
const { installWhatIsMissing } = require('./install');

/** Lets `require` load files written as the app's are (`import`, no extensions). */
function compileAppModules() {
  const { transformSync } = require('esbuild');
  process.setSourceMapsEnabled(true);
  require('pirates').addHook(
    (code, sourcefile) => transformSync(code, { format: 'cjs', sourcemap: 'inline', sourcefile }).code,
  );
}

function enableAppModules() {
  installWhatIsMissing();
  compileAppModules();
}

/** The names of the scripts that lie directly in a folder of the project. */
function scriptNames(folder) {
  return fs
    .readdirSync(path.join(ROOT, folder))
    .filter((name) => name.endsWith('.js'))
    .map((name) => path.basename(name, '.js'));
}

module.exports = { compileAppModules, enableAppModules, scriptNames };
