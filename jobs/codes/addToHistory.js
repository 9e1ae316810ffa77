import { kindOf } from '../../lib/codes/content';
import { newId } from '../../services/ids';
import { codes } from '../../stores/codes';

/** `origin` is 'scanned' or 'created'. */
export const addToHistory = ({ value, format }, origin) =>
  codes.add({
    id: newId(),
    value,
    format,
    kind: kindOf({ value, format }),
    origin,
    createdAt: new Date().toISOString(),
  });
