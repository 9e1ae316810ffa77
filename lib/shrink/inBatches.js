import { ENGINE } from '../../config/engine';
import { SHRINK } from '../../config/shrink';
import { mapAtOnce } from '../mapAtOnce';
import { cutter, joinBytes } from './bytes/pieces';

/**
 * Runs one of engine/tasks/streams on `items`, each `{ streams, ...settings }` with streams from
 * `streamForEngine`. Gives the task's result for each item, which is null where it could not be read.
 */
export async function inBatches(task, items, { run, signal }) {
  const batches = [];
  let room = 0;
  for (const item of items) {
    if (room <= 0) {
      batches.push([]);
      room = SHRINK.batchBytes;
    }
    batches.at(-1).push(item);
    for (const { bytes } of item.streams) room -= bytes.length;
  }

  async function send(batch) {
    const joined = joinBytes(batch.flatMap(({ streams }) => streams.map(({ bytes }) => bytes)));
    const described = batch.map((item) => ({
      ...item,
      streams: item.streams.map(({ bytes, packing }) => ({ length: bytes.length, packing })),
    }));
    const answer = await run(task, { items: described }, { files: { joined }, signal });
    const next = cutter(answer.joined);
    return answer.results.map((result) => result && { ...result, bytes: next(result.length) });
  }

  return (await mapAtOnce(batches, ENGINE.maxWorkers, send, { signal })).flat();
}
