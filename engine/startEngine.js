import { ENGINE } from '../config/engine';
import { startWorker } from './bridge/startWorker';

function runOn(worker, request, read) {
  return new Promise((resolve, reject) => {
    worker.onerror = ({ message }) => reject(new Error(message));
    worker.onmessage = ({ data: { wanted, answer } }) => {
      if (answer) return resolve(answer);
      read(wanted).then((content) => worker.postMessage({ name: wanted, content }), reject);
    };
    worker.postMessage({ request });
  });
}

const whenAborted = (signal) =>
  new Promise((resolve) => signal.addEventListener('abort', () => resolve({ failure: 'Cancelled' })));

/** One for each core and each gigabyte. WebKit does not tell the memory. */
function workerCount() {
  const { hardwareConcurrency, deviceMemory = Infinity } = navigator;
  return Math.max(ENGINE.minWorkers, Math.min(hardwareConcurrency, deviceMemory, ENGINE.maxWorkers));
}

/** A server for bridge/serve that runs each request in a worker of `script`, until `stopSignal` aborts. */
export async function startEngine(script, stopSignal) {
  const hands = new Set();
  stopSignal.addEventListener('abort', () => hands.forEach(dismiss));

  function hire() {
    const life = new AbortController();
    const hand = { life, worker: startWorker([script], life.signal), tasksRun: new Set(), isBusy: false };
    hands.add(hand);
    return hand;
  }

  function dismiss(hand) {
    hands.delete(hand);
    hand.life.abort();
  }

  async function answer(request, { read, signal }) {
    const free = [...hands].filter(({ isBusy }) => !isBusy);
    // A worker keeps what a task has loaded, such as a model.
    const hand = free.find(({ tasksRun }) => tasksRun.has(request.task)) ?? free[0] ?? hire();
    hand.isBusy = true;
    hand.tasksRun.add(request.task);
    const work = hand.worker
      .then((worker) => runOn(worker, request, read))
      .catch(({ name, message }) => ({ failure: name, message }));
    const outcome = await Promise.race([work, whenAborted(signal)]);
    hand.isBusy = false;
    // Ending it is the only way to stop a loop, and WebAssembly that has thrown cannot be trusted again.
    if (outcome.failure) dismiss(hand);
    return outcome;
  }

  await hire().worker;
  return { atOnce: workerCount(), answer };
}
