import { Cancelled } from './errors';

/** Stops waiting as soon as `signal` is aborted. The work goes on, for whoever else wants what it makes. */
export const unlessCancelled = (promise, signal) =>
  new Promise((resolve, reject) => {
    const cancel = () => reject(new Cancelled());
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    promise.then(resolve, reject).then(() => signal?.removeEventListener('abort', cancel));
  });
