const { commandOf, main } = require('./support/commands');
const { installWhatIsMissing } = require('./support/install');
const { runLanes } = require('./support/lanes');

// With less room for young objects, a tenth of Jest's time goes to collecting them.
const ROOMY_HEAP = '--max-semi-space-size=64';

/** What Node is given for each step. */
const STEPS = {
  lint: () => [commandOf('eslint'), '--max-warnings', '0', '.'],
  format: () => [commandOf('prettier'), '--check', '.'],
  // The app's own timers, such as a hidden view's idle one, would keep a single process waiting.
  jest: () => [ROOMY_HEAP, commandOf('jest'), '--forceExit'],
  browser: () => [commandOf('@playwright/test'), 'test', '--workers', '2', '--forbid-only'],
};

// Each step leaves a core idle at times, which the other lane then takes.
const LANES = [['jest'], ['lint', 'format', 'browser']];

main(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
  if (!names.every((name) => name in STEPS)) {
    throw new Error(`Usage: npm test [-- ${Object.keys(STEPS).join(' ')}]`);
  }
  installWhatIsMissing();
  const stepsOf = (lane) =>
    lane.filter((name) => names.includes(name)).map((name) => ({ name, args: STEPS[name]() }));
  await runLanes(LANES.map(stepsOf));
});
