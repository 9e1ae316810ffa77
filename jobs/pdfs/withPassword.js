import { PasswordError } from '../../lib/pdf/PasswordError';
import { usePasswords } from '../../stores/passwords';

const lastOpenedBy = new Map();

/**
 * Gives what `attempt(password)` does with the password that a PDF needs, or with none. Trying those typed
 * so far is what opens its copies and the files made from it.
 */
export async function withPassword(location, attempt) {
  const { typed } = usePasswords.getState();
  const likeliest = typed.find((password) => password === lastOpenedBy.get(location));
  for (const password of new Set([likeliest, ...typed])) {
    try {
      const result = await attempt(password);
      if (password) lastOpenedBy.set(location, password);
      return result;
    } catch (error) {
      if (!(error instanceof PasswordError)) throw error;
    }
  }
  throw new PasswordError();
}
