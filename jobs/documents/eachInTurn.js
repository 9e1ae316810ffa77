import { Cancelled, describeError, isDiskFull, UserError } from '../../lib/errors';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { strings } from '../../locales';

/** Does `work` for one Document after another. It stops at a failure, whose message names the Document. */
export function eachInTurn(chosen, work, options) {
  const attempt = (document) =>
    work(document).catch((cause) => {
      if (cause instanceof Cancelled || isDiskFull(cause)) throw cause;
      throw new UserError(strings.scan.refused.line(document.title, describeError(cause)), { cause });
    });
  return mapAtOnce(chosen, 1, attempt, options);
}
