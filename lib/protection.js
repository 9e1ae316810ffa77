import { MAX_EDITABLE_BYTES } from '../config/compression';
import { strings } from '../locales';
import { UserError } from './errors';
import { isPdfPage } from './pages/pageList';

function refusalOf({ pages, sizeBytes }, action) {
  const { tooLarge } = strings.protection;
  // To change pages of a PDF, the whole file has to be held in memory.
  if (pages.some(isPdfPage) && sizeBytes > MAX_EDITABLE_BYTES)
    return tooLarge[action](MAX_EDITABLE_BYTES / 1e6);
  return null;
}

/**
 * What stands in the way of changing a Document's file; `action` is a key of the `tooLarge` strings.
 * `refusal` says why it cannot be done, `warning` what the result will lack, and `copyOnly` that the
 * original must stay.
 */
export function editRulesOf(document, action) {
  const warning = strings.protection.warnings[document.isSigned ? 'signed' : document.protection] ?? null;
  return { refusal: refusalOf(document, action), warning, copyOnly: Boolean(warning) };
}

export function throwIfRefused(document, action) {
  const refusal = refusalOf(document, action);
  if (refusal) throw new UserError(refusal);
}
