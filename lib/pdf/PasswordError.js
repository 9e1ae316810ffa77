import { strings } from '../../locales';
import { UserError } from '../errors';

export class PasswordError extends UserError {
  constructor(triedPassword) {
    super(triedPassword ? strings.pdfs.wrongPassword : strings.pdfs.needsPassword);
  }
}
