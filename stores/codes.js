import { CODE_FORMATS, CODE_KINDS } from '../config/codes';
import { createCollection } from './createCollection';
import { isDate, isText } from './recordFormat';

const isQrItem = ({ value, format, kind, origin, createdAt }) =>
  isText(value) &&
  CODE_FORMATS.includes(format) &&
  CODE_KINDS.includes(kind) &&
  ['scanned', 'created'].includes(origin) &&
  isDate(createdAt);

/** The QR history. */
export const codes = createCollection({ name: 'code', isValid: isQrItem });
