/**
 * Runs the `scripts` in a worker until `signal` aborts, and resolves with it once it has sent a message.
 * It is a classic worker from a Blob, since no other kind starts from file://.
 */
export function startWorker(scripts, signal) {
  const url = URL.createObjectURL(new Blob(scripts, { type: 'text/javascript' }));
  const worker = new Worker(url);
  signal.addEventListener('abort', () => {
    worker.terminate();
    URL.revokeObjectURL(url);
  });
  return new Promise((resolve, reject) => {
    worker.addEventListener('message', () => resolve(worker), { once: true });
    worker.addEventListener('error', ({ message }) => reject(new Error(message)), { once: true });
  });
}
