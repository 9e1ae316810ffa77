import fs from 'node:fs';
import path from 'node:path';
import { device, injectFault } from './device';
import { describeLibrary, findStrays } from './libraryState';
import { restart } from './restart';
import { viewFaults } from './views/threads';

export const FAULTS = ['failure', 'full', 'kill'];

// Whether a hidden view dies at the request numbered `index`: once, which must not fail the job, or for good.
const VIEW_FAULTS = { 'lost view': (index, at) => index === at, 'dying view': (index, at) => index >= at };

/** Gives the list that each task asked of a hidden view is added to. */
function injectViewFault(kind, at) {
  const tasks = [];
  viewFaults.next = (task) => {
    const index = tasks.push(task) - 1;
    return VIEW_FAULTS[kind]?.(index, at) ? 'killed' : null;
  };
  return tasks;
}

/** Gives a function that puts the device back as it is now. */
function rememberDevice() {
  const copy = path.join(device.root, 'remembered');
  const mirror = (from, to) => {
    for (const folder of ['document', 'cache']) {
      fs.rmSync(path.join(to, folder), { recursive: true, force: true });
      fs.cpSync(path.join(from, folder), path.join(to, folder), { recursive: true });
    }
  };
  const records = new Map(device.savedRecords);
  mirror(device.root, copy);
  return () => {
    mirror(copy, device.root);
    device.savedRecords = new Map(records);
  };
}

const isOldOrNew = (state, { before, after, succeeded }) =>
  expect(succeeded ? [after] : [before, after]).toContainEqual(state);

/**
 * Runs a job once for each of its file and record operations, each of its requests to a hidden view and
 * each kind of fault, restarting after every run. `begin` runs unharmed first and gives `job` its input;
 * `check` judges what the user then has.
 */
export async function sweepFaults({ begin, job, check = isOldOrNew, changesLibrary = true }) {
  const rewind = rememberDevice();

  async function attempt(kind, at) {
    rewind();
    await restart();
    const input = await begin?.();
    injectFault(kind, at);
    const tasks = injectViewFault(kind, at);
    const [{ status, reason }] = await Promise.allSettled([(async () => job(input))()]);
    const operations = [...device.operations];
    const { firstStrike = at } = device.fault ?? {};
    injectViewFault();
    await restart();
    return { operations, tasks, firstStrike, reason, succeeded: status === 'fulfilled' };
  }

  await restart();
  const before = describeLibrary();
  const { operations, tasks, reason } = await attempt('failure', Infinity);
  if (reason) throw reason;
  const after = describeLibrary();
  if (changesLibrary) expect(after).not.toEqual(before);

  let count = 0;
  for (const kind of [...FAULTS, ...Object.keys(VIEW_FAULTS)]) {
    const steps = kind in VIEW_FAULTS ? tasks : operations;
    for (let at = 0; at < steps.length; count++) {
      const { succeeded, firstStrike } = await attempt(kind, at);
      try {
        if (kind === 'lost view') expect([succeeded, describeLibrary()]).toEqual([true, after]);
        check(describeLibrary(), { before, after, succeeded });
        expect(findStrays()).toEqual([]);
      } catch (error) {
        error.message = `After a ${kind} at operation ${at} (${steps[at]}):\n${error.message}`;
        throw error;
      }
      // A disk that fills at any point before the next write gives this same run.
      at = firstStrike + 1;
    }
  }
  if (process.env.SHEAF_COUNT_FAULTS) {
    process.stderr.write(`${count} faults: ${expect.getState().currentTestName}\n`);
  }
}
