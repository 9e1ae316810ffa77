import pLimit from 'p-limit';
import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { documents } from '../../stores/library';

const queues = new Map();

function currentRecord(id) {
  const document = documents.get(id);
  if (!document) throw new UserError(strings.common.errors.deleted);
  return document;
}

/** Runs `work(record)` once all earlier work on a Document's files has ended, with the record as it is then. */
export function workOn({ id }, work) {
  if (!queues.has(id)) queues.set(id, pLimit(1));
  return queues.get(id)(async () => {
    try {
      return await work(currentRecord(id));
    } catch (error) {
      // Deleting the Document takes its files away mid-run, and is the cause worth naming.
      currentRecord(id);
      throw error;
    }
  });
}
