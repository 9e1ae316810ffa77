import path from 'node:path';
import threads from 'node:worker_threads';

// Node's own modules outlive a test file, so one thread, which is slow to start, serves them all.
const THREAD = Symbol.for('sheaf.pdfRendererThread');

/** A port on which a newly started renderer is listening. */
export function connectToRendererThread() {
  const workerThreads = process.getBuiltinModule('node:worker_threads');
  workerThreads[THREAD] ??= new threads.Worker(path.join(__dirname, 'pdfRendererThread.cjs'));
  workerThreads[THREAD].unref();
  const { port1, port2 } = new threads.MessageChannel();
  workerThreads[THREAD].postMessage(port2, [port2]);
  return port1;
}

/**
 * Set `rendererFaults.next` to a function of the task ('describe' or 'render') that gives 'killed' to
 * end the web view as the system does, or 'silent' to have it never answer.
 */
export const rendererFaults = (globalThis.rendererFaults ??= { next: () => null });
