import { ENGINE } from '../../config/engine';
import { throwUndecodable } from '../../lib/images/UndecodableImage';
import { strings } from '../../locales';
import { ViewCannotStart, connectToView } from '../hiddenViews/connection';
import { CROSSES_AS_TEXT, fromEngine, toEngine } from './crossing';

const ask = connectToView('engine', ENGINE, strings.engine);

function throwFailure({ failure, message: cause }) {
  if (failure === 'UndecodableImage') throwUndecodable(cause);
  if (failure === 'NoWebAssembly') throw new ViewCannotStart(strings.engine.noWebAssembly, { cause });
  throw new Error(cause);
}

/**
 * Runs one of engine/tasks with `params`, which are JSON, and gives its result. `files` names what the task
 * may read, each a location or bytes; one that it does not read costs nothing. A `background` task waits
 * while any other does. Throws ViewCannotStart where the device cannot run the task.
 */
export async function runInEngine(task, params, { files = {}, signal, background } = {}) {
  const read = (name) => toEngine(files[name]);
  const answer = await ask({ task, params, asText: CROSSES_AS_TEXT }, { read, signal, background });
  if (answer.failure) throwFailure(answer);
  const result = answer.values;
  for (const [key, content] of Object.entries(answer.contents)) result[key] = await fromEngine(content);
  return result;
}
