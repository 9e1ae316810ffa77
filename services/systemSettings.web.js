import { UserError } from '../lib/errors';
import { strings } from '../locales';

export async function openSystemSettings() {
  throw new UserError(strings.common.errors.browserSettings);
}
