import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { QUICK_DISK } from './quickDisk';

/**
 * The phone under the fakes: a real folder for its files, a map for its records, and faults that strike
 * a chosen file or record operation.
 */
export const device = {
  root: null,
  /** What the storage library would answer now, and what has reached the disk. */
  records: new Map(),
  savedRecords: new Map(),
  /** The names of the operations since the last `injectFault` or `restart`. */
  operations: [],
  fault: null,
  /** Screens are on their way up, although the testing library does not count them as there yet. */
  isLaunching: false,
  /** What the share sheet was given: `{ name, bytes, mimeType, uri }`. */
  shared: [],
};

const resetters = [];

/** A fake with state of its own forgets it here, before each test. */
export const onNewDevice = (reset) => void resetters.push(reset);

export function discardDevice() {
  if (device.root) fs.rmSync(device.root, { recursive: true, force: true, maxRetries: 3 });
}

export function newDevice() {
  discardDevice();
  const root = fs.mkdtempSync(path.join(QUICK_DISK, 'sheaf-phone-'));
  for (const folder of ['document', 'cache', 'outside']) fs.mkdirSync(path.join(root, folder));
  Object.assign(device, { root, savedRecords: new Map(), shared: [] });
  powerOn();
  resetters.forEach((reset) => reset());
}

/** Ends any fault, and forgets whatever had not reached the disk. */
export const powerOn = () =>
  Object.assign(device, { records: new Map(device.savedRecords), operations: [], fault: null });

/**
 * At the operation numbered `at` from now (0 is the next): a `failure` fails that one, `full` fails every
 * one that needs space from then on, and after a `kill` nothing reaches the disk until a restart.
 */
export const injectFault = (kind, at = 0) => Object.assign(device, { operations: [], fault: { kind, at } });

/** Fakes pass each disk operation through here. `halfDone` is what it leaves when it is interrupted. */
export function operate(name, { grows, halfDone }, perform) {
  const index = device.operations.push(name) - 1;
  const { kind, at = Infinity } = device.fault ?? {};
  const strikes = { failure: index === at, full: index >= at && grows, kill: index >= at }[kind];
  if (!strikes) return perform();
  device.fault.firstStrike ??= index;
  if (index === at || kind === 'full') halfDone?.();
  throw new Error(
    kind === 'full' ? 'write failed: ENOSPC (No space left on device)' : `${name}: ${kind} injected`,
  );
}

/** The real path of a stored path, a path under cache/, or a file URI. */
export function diskPath(location) {
  if (location.startsWith('file:')) return fileURLToPath(location);
  return path.join(device.root, /^cache(\/|$)/.test(location) ? '' : 'document', location);
}

export const diskUri = (location) => pathToFileURL(diskPath(location)).href;

/** Every file in the document folder, or with 'cache' in the cache, as sorted relative paths. */
export function filesOnDisk(folder = '') {
  const top = diskPath(folder);
  return fs
    .readdirSync(top, { recursive: true })
    .filter((name) => fs.statSync(path.join(top, name), { throwIfNoEntry: false })?.isFile())
    .map((name) => name.replaceAll(path.sep, '/'))
    .sort();
}
