import { MAX_EDITABLE_BYTES } from '../config/compression';
import { strings } from '../locales';
import { UserError } from './errors';
import { isPdfPage } from './pages/pageList';

function refusalOf({ protection, pages, sizeBytes }, action) {
  const { password, tooLarge } = strings.protection;
  if (protection === 'password') return password[action];
  // To change pages of a PDF, the whole file has to be held in memory.
  if (pages.some(isPdfPage) && sizeBytes > MAX_EDITABLE_BYTES)
    return tooLarge[action](MAX_EDITABLE_BYTES / 1e6);
  return null;
}

/**
 * What stands in the way of changing a Document's file; `action` is 'compress' or 'watermark'.
 * `refusal` says why it cannot be done, `warning` what the result will lack, and `copyOnly` that the
 * original must stay.
 */
export const editRulesOf = (document, action) => ({
  refusal: refusalOf(document, action),
  warning: strings.protection.warnings[document.protection] ?? null,
  copyOnly: Boolean(document.protection),
});

export function throwIfRefused(document, action) {
  const refusal = refusalOf(document, action);
  if (refusal) throw new UserError(refusal);
}
