import { toLatin1 } from '../../lib/base64';
import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { readRange, sizeOf } from '../../services/files';
import { describePdf } from '../../services/pdfRenderer';

// Readers accept this much of something else, such as a mail header, before a PDF and after it.
const MARGIN = 2048;

const textAt = async (location, start) => toLatin1(await readRange(location, Math.max(0, start), MARGIN));

export async function isCutShort(location) {
  return !/%%EOF|startxref|trailer/.test(await textAt(location, (await sizeOf(location)) - MARGIN));
}

function protectionOf({ encrypted, signed }) {
  if (encrypted) return 'encrypted';
  return signed ? 'signed' : null;
}

/** Gives `{ pageCount, protection }`; without its password, a PDF's pages count as 0. Rejects a damaged file. */
export async function inspectPdf(location, options) {
  if (!(await textAt(location, 0)).includes('%PDF-')) throw new UserError(strings.pdfs.notPdf);
  const facts = await describePdf(location, options);
  if (facts.failure === 'password') return { pageCount: 0, protection: 'password' };
  // pdf.js opens what is left of an unfinished download as if it were the whole.
  if (facts.failure || (facts.repaired && (await isCutShort(location)))) {
    throw new UserError(strings.pdfs.damaged);
  }
  return { pageCount: facts.pageCount, protection: protectionOf(facts) };
}
