import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { copyText } from '../../services/clipboard';
import { openLink } from '../../services/links';

const words = strings.codes.result;

export async function copyCode({ value }) {
  if (!(await copyText(value))) throw new UserError(words.copyFailed);
}

export const openCodeLink = (link) =>
  openLink(link).catch((cause) => {
    throw new UserError(words.openFailed, { cause });
  });
