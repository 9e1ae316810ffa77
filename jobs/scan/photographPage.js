import { UserError, isDiskFull, throwIfCancelled } from '../../lib/errors';
import { strings } from '../../locales';
import { discardPicked } from '../importing/sortFiles';

const text = strings.scan.camera;

/** A photograph from a PageCamera, as `pickFiles` gives a file. Closing the camera meanwhile drops it. */
export async function photographPage(camera, { signal }) {
  const uri = await camera.take().catch((cause) => {
    throwIfCancelled(signal);
    throw isDiskFull(cause) ? cause : new UserError(text.notTaken, { cause });
  });
  if (signal.aborted) await discardPicked([{ uri }]);
  throwIfCancelled(signal);
  return { uri, name: text.photo };
}
