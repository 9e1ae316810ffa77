import { strings } from '../locales';

/** An error whose message is written for the user. */
export class UserError extends Error {}

export class Cancelled extends Error {}

// React Native's AbortSignal has no throwIfAborted.
export function throwIfCancelled(signal) {
  if (signal?.aborted) throw new Cancelled();
}

// Native errors carry no code for this: these are the words of POSIX, Foundation, SQLite and browsers.
const DISK_FULL = /ENOSPC|no space left|enough space|out of space|Code=640|disk is full|QuotaExceeded/i;

export const isDiskFull = (error) => DISK_FULL.test(`${error?.name} ${error?.message}`);

export function describeError(error) {
  if (error instanceof UserError) return error.message;
  const { diskFull, unexpected } = strings.common.errors;
  return isDiskFull(error) ? diskFull : unexpected(error?.message ?? error);
}
