const { main, runPackage } = require('./support/commands');
const { installWhatIsMissing } = require('./support/install');
const { buildWeb } = require('./support/webBuild');

const STEPS = {
  lint: () => runPackage('eslint', ['--max-warnings', '0', '.']),
  format: () => runPackage('prettier', ['--check', '.']),
  // The app's own timers, such as the renderer's idle one, would keep a single process waiting.
  jest: () => runPackage('jest', ['--forceExit']),
  browser() {
    // Done here, once, so that the two workers do not both start on them.
    require('./support/chromium').findChromium();
    buildWeb();
    buildWeb({ standIns: true });
    runPackage('@playwright/test', ['test', '--workers', '2', '--forbid-only']);
  },
};

main(() => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
  if (!names.every((name) => name in STEPS)) {
    throw new Error(`Usage: npm test [-- ${Object.keys(STEPS).join(' ')}]`);
  }
  installWhatIsMissing();
  for (const name of names) {
    console.error(`\n== ${name}`);
    STEPS[name]();
  }
});
