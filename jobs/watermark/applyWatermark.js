import { UserError } from '../../lib/errors';
import { pagesOf } from '../../lib/pages/pageList';
import { editRulesOf, throwIfRefused } from '../../lib/protection';
import { singleLine } from '../../lib/text';
import { fittedTitle } from '../../lib/titles';
import { unmarkedVersionOf, withoutMarks } from '../../lib/watermark/marksOf';
import { markTextProblem, throwIfUndrawable } from '../../lib/watermark/markText';
import { strings } from '../../locales';
import { workOn } from '../documents/documentQueue';
import { publish } from '../documents/publish';
import { compose } from '../pages/compose';
import { loadTypeface } from '../pdfText';
import { actionCounted } from '../premium/freeActions';
import { withScratchFolder } from '../scratch';
import { throwIfMissing } from '../throwIfMissing';

function markCopy(document, marks, options) {
  const { source, folderId } = document;
  const fields = { source, folderId, title: fittedTitle(document.title, strings.watermark.copySuffix) };
  return withScratchFolder(async (folder) =>
    publish(await compose(pagesOf(document), folder, options), marks, { ...options, fields }),
  );
}

/**
 * Draws `{ text, opacity, angle, color }` over a Document's marks, or with `replace` in their place, and
 * gives the marked Document: the same one, or a copy where the original is encrypted or signed.
 */
export const applyWatermark = (wanted, { text, opacity, angle, color }, { replace, signal } = {}) =>
  workOn(wanted, async (document) => {
    throwIfRefused(document, 'watermark');
    const problem = markTextProblem(text);
    if (problem) throw new UserError(problem);
    await throwIfUndrawable(await loadTypeface('bold'), text);
    await throwIfMissing(document.baseUri);

    const base = replace ? unmarkedVersionOf(document) : document;
    const marks = [...base.marks, { text: singleLine(text), opacity, angle, color }];
    const options = { signal, alongside: actionCounted() };
    if (editRulesOf(document, 'watermark').copyOnly) return markCopy(base, marks, options);
    return publish(base, marks, { ...options, id: document.id });
  });

/** Takes marks, as `marksOf` lists them, off a Document. It is no limited action. */
export const removeMarks = (wanted, removed) =>
  workOn(wanted, (document) => {
    const { pages, marks } = withoutMarks(document, removed);
    return publish({ ...document, pages }, marks, { id: document.id });
  });
