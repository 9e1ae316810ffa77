import { toLatin1 } from '../../lib/base64';
import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { readRange, sizeOf } from '../../services/files';
import { describePdf } from '../../services/pdfRenderer';

// Readers accept this much of something else after a PDF's end.
const MARGIN = 2048;

export async function isCutShort(location) {
  const start = Math.max(0, (await sizeOf(location)) - MARGIN);
  return !/%%EOF|startxref|trailer/.test(toLatin1(await readRange(location, start, MARGIN)));
}

function protectionOf({ encrypted, signed }) {
  if (encrypted) return 'encrypted';
  return signed ? 'signed' : null;
}

/** Gives `{ pageCount, protection }`; without its password, a PDF's pages count as 0. Rejects a damaged file. */
export async function inspectPdf(location, options) {
  const facts = await describePdf(location, options);
  if (facts.failure === 'password') return { pageCount: 0, protection: 'password' };
  // pdf.js opens what is left of an unfinished download as if it were the whole.
  if (facts.failure || (facts.repaired && (await isCutShort(location)))) {
    throw new UserError(strings.pdfs.damaged);
  }
  return { pageCount: facts.pageCount, protection: protectionOf(facts) };
}
