import { strings } from '../locales';

/** An error whose message is written for the user. */
export class UserError extends Error {}

export class Cancelled extends Error {}

// React Native's AbortSignal has no throwIfAborted.
export function throwIfCancelled(signal) {
  if (signal?.aborted) throw new Cancelled();
}

// Native errors carry no codes for these: they are the words of POSIX, Foundation, Java, SQLite and browsers.
const KNOWN_CAUSES = {
  diskFull: /ENOSPC|no space left|enough space|out of space|Code=640|disk is full|QuotaExceeded/i,
  outOfMemory: /ENOMEM|out ?of ?memory|no memory|(failed to|cannot) allocate|allocation failed/i,
  noAccess: /EACCES|EPERM|permission denied|not permitted|t have permission|NotAllowedError/i,
  fileMissing: /ENOENT|no such file|FileNotFound|NotFoundError|file\b.* does(n.t| not) exist/i,
  storageFault: /\bEIO\b|I\/O error|input\/output error|NotReadableError/i,
};

const causeOf = (error) =>
  Object.keys(KNOWN_CAUSES).find((cause) => KNOWN_CAUSES[cause].test(`${error?.name} ${error?.message}`));

export const isDiskFull = (error) => causeOf(error) === 'diskFull';

/** Words for the user. Those of a library or of the system are never shown. */
export const describeError = (error) =>
  error instanceof UserError ? error.message : strings.common.errors[causeOf(error) ?? 'unexpected'];
