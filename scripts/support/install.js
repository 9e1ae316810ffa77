// Runs before anything is installed, so it uses Node's own modules only.
const fs = require('node:fs');
const path = require('node:path');
const { ROOT, run, runNpm, runPackage } = require('./commands');
const { filesUnder, fingerprint, readStamp, writeStamp } = require('./stamps');

const INSTALL_STAMP = 'node_modules/.sheaf-installed.json';
const GENERATE_STEPS = path.join('scripts', 'generate');
// The app's own folders that a step packs.
const PACKED_SOURCES = { engine: ['engine', 'lib', 'config'], pdfjs: ['services/pdfRenderer/additions'] };

function wantedInstall() {
  return {
    packages: fingerprint(['package.json', 'package-lock.json']),
    patches: Object.fromEntries(filesUnder('patches').map((patch) => [patch, fingerprint([patch])])),
  };
}

/** A changed patch does not apply over its old self, so npm has to unpack that package afresh. */
function removeStalePatchedPackages(installed, wanted) {
  for (const [patch, hash] of Object.entries(installed.patches)) {
    if (wanted.patches[patch] === hash) continue;
    const parts = path.basename(patch).split('+');
    const name = parts.slice(0, parts[0].startsWith('@') ? 2 : 1);
    fs.rmSync(path.join(ROOT, 'node_modules', ...name), { recursive: true, force: true });
  }
}

function generateIfChanged() {
  const steps = filesUnder(GENERATE_STEPS).filter((file) => path.dirname(file) === GENERATE_STEPS);
  for (const step of steps) {
    const name = path.basename(step, '.js');
    const stamp = `generated/.${name}.stamp.json`;
    const inputs = fingerprint([GENERATE_STEPS, INSTALL_STAMP, ...(PACKED_SOURCES[name] ?? [])]);
    if (readStamp(stamp) === inputs) continue;
    run(process.execPath, [step]);
    writeStamp(stamp, inputs);
  }
}

/** What follows every `npm install`. */
function finishInstall() {
  runPackage('patch-package', ['--error-on-fail']);
  writeStamp(INSTALL_STAMP, wantedInstall());
  generateIfChanged();
}

function installWhatIsMissing() {
  const installed = readStamp(INSTALL_STAMP);
  const wanted = wantedInstall();
  if (JSON.stringify(installed) !== JSON.stringify(wanted)) {
    if (installed) removeStalePatchedPackages(installed, wanted);
    console.error('Installing packages…');
    runNpm(['install', '--include=dev', '--ignore-scripts=false', '--no-audit', '--no-fund']);
  }
  generateIfChanged();
}

module.exports = { INSTALL_STAMP, finishInstall, installWhatIsMissing };
