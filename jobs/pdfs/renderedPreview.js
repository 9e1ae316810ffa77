import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { writeBase64 } from '../../services/files';
import { drawPdfPage } from '../../services/pdfRenderer';
import { derivedFile } from '../derivedFile';
import { withPassword } from './withPassword';

const QUALITY = 0.9;

/**
 * The location of a picture of one page as a reader shows it, annotations and form values included, and
 * turned by `turn`. A page of a PDF that needs a password stays in memory.
 */
export function renderedPreview(path, index, longSide, turn = 0) {
  async function draw(password) {
    const page = await drawPdfPage(path, index, { longSide, turn, quality: QUALITY }, { password });
    if (!page) throw new UserError(strings.pdfs.noPreview);
    return page.jpeg;
  }
  const name = `page-${index}-${longSide}-${turn}.jpg`;
  return withPassword(path, async (password) =>
    password
      ? `data:image/jpeg;base64,${await draw(password)}`
      : derivedFile(path, name, async (toPath) => writeBase64(toPath, await draw())),
  );
}
