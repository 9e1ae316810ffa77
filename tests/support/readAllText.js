import { advanceText } from '../../jobs/text/readInBackground';
import { isUnfinished } from '../../lib/words/textState';
import { documents } from '../../stores/library';

/** Does without screens all that the background run would. */
export async function readAllText(language = 'eng') {
  for (let next; (next = documents.all().find(isUnfinished));) await advanceText(next, { language });
}
