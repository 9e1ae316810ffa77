import { UserError } from '../lib/errors';
import { strings } from '../locales';

// After a reload, the page that went away may hold the lock a moment longer.
const PATIENCE_MS = 2000;

let claim = null;

/** Two tabs would each act on their own picture of the library, and delete each other's files. */
export const claimStorage = () =>
  (claim ??= new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request('storage', { signal: AbortSignal.timeout(PATIENCE_MS) }, holdForever)
      .catch(() => {
        claim = null;
        reject(new UserError(strings.common.errors.openElsewhere));
      });
  }));
