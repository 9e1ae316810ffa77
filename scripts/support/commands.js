// Runs before anything is installed, so it uses Node's own modules only.
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.join(__dirname, '..', '..');
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Output goes to standard error, which leaves standard output to the driver's JSON lines. */
function run(command, args, { env, shell } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ['inherit', process.stderr, process.stderr],
    shell,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`Failed: ${[path.basename(command), ...args].join(' ')}`);
}

function runNpm(args) {
  // On Windows npm is a batch file, which only a shell can start.
  run('npm', args, { shell: process.platform === 'win32' });
}

/** The script behind the command that an installed package provides. */
function commandOf(name) {
  const folder = path.join(ROOT, 'node_modules', name);
  const { bin } = require(path.join(folder, 'package.json'));
  return path.join(folder, typeof bin === 'string' ? bin : (bin[name] ?? Object.values(bin)[0]));
}

function runPackage(name, args, options) {
  run(process.execPath, [commandOf(name), ...args], options);
}

function runExpo(args, env) {
  runPackage('expo', args, { env: { ...EXPO_ENV, ...env } });
}

/** Runs a script's body, and ends a failure with its message and exit code 1. */
async function main(body) {
  try {
    await body();
  } catch (error) {
    console.error(process.env.DEBUG ? error : error.message);
    process.exit(1);
  }
}

module.exports = { ROOT, commandOf, main, run, runExpo, runNpm, runPackage };
