// Runs before anything is installed, so it uses Node's own modules only.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { PassThrough } = require('node:stream');
const { ROOT } = require('./commands');

async function runStep({ name, args }, log) {
  log.write(`\n== ${name}\n`);
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: ['ignore', 'pipe', 'pipe'] });
  // Not piped, which would stall a step whose log is not being read yet.
  for (const output of [child.stdout, child.stderr]) output.on('data', (text) => log.write(text));
  const [status] = await once(child, 'close');
  return status === 0;
}

async function failuresIn(steps, log) {
  const failed = [];
  for (const step of steps) if (!(await runStep(step, log))) failed.push(step.name);
  log.end();
  return failed;
}

/**
 * Runs lanes of `{ name, args }` side by side, each step in a Node of its own, and prints their output as
 * if they had run in turn. Every step runs; the error names those that failed.
 */
async function runLanes(lanes, output = process.stderr) {
  const logs = lanes.map(() => new PassThrough());
  const running = Promise.all(lanes.map((steps, index) => failuresIn(steps, logs[index])));
  for (const log of logs) for await (const text of log) output.write(text);
  const failed = (await running).flat();
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}`);
}

module.exports = { runLanes };
