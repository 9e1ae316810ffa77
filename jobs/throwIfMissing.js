import { UserError } from '../lib/errors';
import { strings } from '../locales';
import { sizeOf } from '../services/files';

export async function throwIfMissing(location) {
  if ((await sizeOf(location)) === null) throw new UserError(strings.common.errors.fileMissing);
}
