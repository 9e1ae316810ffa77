// Runs before anything is installed, so it uses Node's own modules only.
const fs = require('node:fs');
const path = require('node:path');
const { ROOT, run, runNpm, runPackage } = require('./commands');
const { filesUnder, fingerprint, readStamp, writeStamp } = require('./stamps');

const INSTALL_STAMP = 'node_modules/.sheaf-installed.json';
const GENERATE_STAMP = 'generated/.stamp.json';
const GENERATE_STEPS = path.join('scripts', 'generate');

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
  const inputs = fingerprint([GENERATE_STEPS, INSTALL_STAMP]);
  if (readStamp(GENERATE_STAMP) === inputs) return;
  const steps = filesUnder(GENERATE_STEPS).filter((file) => path.dirname(file) === GENERATE_STEPS);
  for (const step of steps) run(process.execPath, [step]);
  writeStamp(GENERATE_STAMP, inputs);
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
