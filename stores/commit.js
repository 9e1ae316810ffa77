import pLimit from 'p-limit';
import { writeTexts } from './journal';

/** Records are written one step at a time, in all stores together. */
export const inTurn = pLimit(1);

/**
 * Makes `changes`, which stores' `change` functions describe, all or none, and gives the first one's
 * record. Memory changes only after the disk has.
 */
export const commit = (...changes) =>
  inTurn(async () => {
    const prepared = changes.map((prepare) => prepare());
    await writeTexts(prepared.flatMap(({ texts }) => texts));
    return prepared.map(({ show }) => show())[0];
  });
