import { UserError } from '../../lib/errors';
import { readFileHeader } from '../../lib/images/fileHeader';
import { strings } from '../../locales';
import { readRange, sizeOf } from '../../services/files';

/** A file's real type and, for an image, its pixels and whether it is whole. Null when it is missing. */
export async function inspectFile(location) {
  const size = await sizeOf(location);
  if (size === null) return null;
  const read = (start, length) => readRange(location, start, length);
  return { size, ...(await readFileHeader({ size, read })) };
}

/** The same for an image that has to be there. */
export async function inspectImage(location) {
  const header = await inspectFile(location);
  if (!header) throw new UserError(strings.common.errors.fileMissing);
  return header;
}
