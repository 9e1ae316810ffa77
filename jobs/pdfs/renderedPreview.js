import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { renderPdfPage } from '../../services/pdfRenderer';
import { derivedFile } from '../derivedFile';

const QUALITY = 0.9;

/** The path of a picture of one page as a reader shows it, annotations and form values included. */
export const renderedPreview = (path, index, longSide) =>
  derivedFile(path, `page-${index}-${longSide}.jpg`, async (toPath) => {
    const page = await renderPdfPage(path, index, { longSide, quality: QUALITY }, toPath);
    if (!page) throw new UserError(strings.pdfs.noPreview);
  });
