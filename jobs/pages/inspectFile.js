import { UserError } from '../../lib/errors';
import { readFileHeader } from '../../lib/images/fileHeader';
import { strings } from '../../locales';
import { rangesOf } from '../rangesOf';

/** A file's real type and, for an image, its pixels and whether it is whole. Null when it is missing. */
export async function inspectFile(location) {
  const file = await rangesOf(location);
  return file.size === null ? null : { size: file.size, ...(await readFileHeader(file)) };
}

/** The same for an image that has to be there. */
export async function inspectImage(location) {
  const header = await inspectFile(location);
  if (!header) throw new UserError(strings.common.errors.fileMissing);
  return header;
}
