import { MAX_PAGES } from '../../config/scan';
import { strings } from '../../locales';
import { showToast } from '../../stores/overlays';
import { reportRefusals } from './reportRefusals';

const { importing, split } = strings.scan;

/** Tells what `importFiles` did, with an `action` in its notice. */
export function reportImport({ documents, refusals, damaged, imageParts }, action) {
  const detail = imageParts > 1 ? split(MAX_PAGES, imageParts) : undefined;
  if (documents.length > 0) showToast({ title: importing.done(documents.length), detail, action });
  reportRefusals(refusals, damaged);
}
