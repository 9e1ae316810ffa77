import path from 'node:path';
import threads from 'node:worker_threads';
import { onNewDevice } from '../device';

/**
 * What can go wrong in a hidden view; each test starts with none of it.
 * - `next(task)` is asked before each request. It may give 'killed' to end the view as the system does, or
 *   'silent' to have it never answer.
 * - `start` may be 'unparsed' for a page whose script the view cannot read, 'throws' for one that fails while
 *   it starts, or 'noWebAssembly'.
 */
export const viewFaults = {};

onNewDevice(() => Object.assign(viewFaults, { next: () => null, start: null }));

/**
 * Starts the page of the view `name` ('engine' or 'pdfRenderer') in a thread, where the app's own code works
 * on real pixels. It talks in Expo's messages.
 */
export function openPage(name, { injectedScript = '', onMessage, onKilled }) {
  // Node's own modules outlive a test file, so one thread, which is slow to start, serves them all.
  const shared = process.getBuiltinModule('node:worker_threads');
  const key = Symbol.for(`sheaf.${name}`);
  shared[key] ??= new threads.Worker(path.join(__dirname, `${name}.cjs`));
  shared[key].unref();
  const { port1, port2 } = new threads.MessageChannel();
  shared[key].postMessage({ port: port2, injectedScript, fault: viewFaults.start }, [port2]);
  port1.on('message', onMessage);
  return {
    close: () => port1.close(),
    injectJavaScript(script) {
      const task = /"task":"(\w+)"/.exec(script)?.[1];
      const fault = task && viewFaults.next(task);
      if (fault === 'killed') return onKilled();
      // The page passes over the cancelling of a request that it never had.
      port1.postMessage(fault === 'silent' ? script.replace('"request":', '"cancel":') : script);
    },
  };
}
