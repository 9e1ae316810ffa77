import { strings } from '../../locales';
import { UserError } from '../errors';

/** The device's decoder gave up on a file, as opposed to a failure in reading or writing it. */
export class UndecodableImage extends UserError {}

export function throwUndecodable(cause) {
  throw new UndecodableImage(strings.scan.undecodable, { cause });
}
