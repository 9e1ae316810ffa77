import { Cancelled, UserError } from '../../lib/errors';
import { originsOf, pagesInReach } from '../../lib/pages/origins';
import { pdfRun } from '../../lib/pages/pageList';
import { PasswordError } from '../../lib/pdf/PasswordError';
import { strings } from '../../locales';
import { describePdf } from '../../services/pdfRenderer';
import { documents } from '../../stores/library';
import { askText } from '../../stores/overlays';
import { rememberPassword } from '../../stores/passwords';
import { withPassword } from './withPassword';

const text = strings.protection.password;

const SECRET_INPUT = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
};

async function describe(location, password) {
  const facts = await describePdf(location, { password });
  if (facts.failure === 'damaged') throw new UserError(strings.pdfs.damaged);
  if (facts.failure) throw new PasswordError(password);
  return facts;
}

/** What the renderer tells of a PDF, or null while its password is not known. */
export const factsIfUnlocked = (location) =>
  withPassword(location, (password) => describe(location, password)).catch((error) => {
    if (error instanceof PasswordError) return null;
    throw error;
  });

/** The same, after asking for the password of the PDF called `name` if need be. */
export async function unlockPdf(location, name) {
  async function onSubmit(password) {
    const facts = await describe(location, password);
    rememberPassword(password);
    return facts;
  }
  const question = { ...text.question, message: text.message(name), input: SECRET_INPUT, onSubmit };
  const facts = (await factsIfUnlocked(location)) ?? (await askText(question));
  if (!facts) throw new Cancelled();
  return facts;
}

/** Asks for a Document's password if it needs one. The first time, that is also how its pages are counted. */
export async function unlockDocument({ id, title, fileUri, protection, pageCount }) {
  if (protection !== 'password') return;
  const facts = await unlockPdf(fileUri, title);
  if (pageCount > 0) return;
  const pages = [pdfRun(fileUri, facts.pageCount)];
  await documents.update(id, { pages, pageCount: facts.pageCount, isSigned: facts.signed });
}

/** Asks again, after a launch, for the password of any PDF whose pages a draft holds. Gives the draft. */
export async function unlockDraft(draft) {
  for (const { pdfUri, name, protections } of originsOf(pagesInReach(draft))) {
    if (protections.includes('password')) await unlockPdf(pdfUri, name);
  }
  return draft;
}
