import { CODE_FORMATS, CODE_KINDS } from '../config/codes';
import { createCollection } from './createCollection';

const isQrItem = ({ value, format, kind, origin, createdAt }) =>
  typeof value === 'string' &&
  CODE_FORMATS.includes(format) &&
  CODE_KINDS.includes(kind) &&
  ['scanned', 'created'].includes(origin) &&
  !Number.isNaN(Date.parse(createdAt));

/** The QR history. */
export const codes = createCollection({ name: 'code', isValid: isQrItem });
