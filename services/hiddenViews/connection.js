import { create } from 'zustand';
import { Cancelled, UserError, throwIfCancelled } from '../../lib/errors';
import { openLine } from './line';

/** This device's web view cannot run the view's script. */
export class ViewCannotStart extends UserError {}

/** `{ line, isBusy }` by the view's name. HiddenViews mounts a view for as long as it has a line. */
export const useHiddenViews = create(() => ({}));

/**
 * The job to start now, if any. One that was in a view that died runs alone, so that it has all the memory
 * and takes no other with it. Background jobs wait for the user's, and leave half of the view free.
 */
function nextJob(waiting, running, atOnce) {
  const job = waiting.find(({ background }) => !background) ?? waiting[0];
  if (!job || running.length >= atOnce) return null;
  if (running.length === 0) return job;
  if ([job, ...running].some(({ wasLost }) => wasLost)) return null;
  const leavesRoom = running.length + 1 <= atOnce / 2 && running.every(({ background }) => background);
  return !job.background || leavesRoom ? job : null;
}

/**
 * Gives `ask(request, { read, signal, background })`, which starts the view if need be and resolves with its
 * answer. The view calls `read` for the bytes that the request needs. Cancelling rejects at once.
 */
export function connectToView(name, limits, messages) {
  const running = new Map();
  let waiting = [];
  let line = null;
  let atOnce = 0;
  let startClock;
  let jobsMade = 0;

  function restartClock(job) {
    clearTimeout(job.clock);
    job.clock = setTimeout(line.close, limits.timeLimitMs);
  }

  function onStarted(capacity) {
    clearTimeout(startClock);
    atOnce = capacity;
    advance();
  }

  function onFailedToStart(cause) {
    for (const job of waiting) job.reject(new ViewCannotStart(messages.cannotStart, { cause }));
  }

  function onAnswer(id, answer) {
    const job = running.get(id);
    running.delete(id);
    clearTimeout(job.clock);
    job.resolve(answer);
    advance();
  }

  async function onRead(id, ...what) {
    const job = running.get(id);
    if (!job || job.isOver) throw new Cancelled();
    restartClock(job);
    // Only an error's message would come back from the view.
    return job.read(...what).catch((error) => {
      job.reject(error);
      throw error;
    });
  }

  // The system ends a web view to free memory, and clocks run out while the app is suspended: try once more.
  function onClosed() {
    clearTimeout(startClock);
    for (const job of atOnce ? running.values() : waiting) {
      clearTimeout(job.clock);
      if (job.wasLost) job.reject(new UserError(messages.stopped));
      job.wasLost = true;
    }
    waiting = [...running.values(), ...waiting];
    running.clear();
    line = null;
    atOnce = 0;
    advance();
  }

  function advance() {
    waiting = waiting.filter(({ isOver }) => !isOver);
    if (waiting.length > 0 && !line) {
      line = openLine({ onStarted, onFailedToStart, onAnswer, onRead, onClosed });
      startClock = setTimeout(line.close, limits.timeLimitMs);
    }
    for (let job; (job = nextJob(waiting, [...running.values()], atOnce));) {
      waiting.splice(waiting.indexOf(job), 1);
      running.set(job.id, job);
      restartClock(job);
      line.send({ id: job.id, request: job.request });
    }
    useHiddenViews.setState({ [name]: { line, isBusy: waiting.length + running.size > 0 } });
  }

  return (request, { read, signal, background = false }) =>
    new Promise((resolve, reject) => {
      throwIfCancelled(signal);
      const ending = (settle) => (outcome) => {
        job.isOver = true;
        signal?.removeEventListener('abort', cancel);
        settle(outcome);
      };
      const id = ++jobsMade;
      const job = { id, request, read, background, resolve: ending(resolve), reject: ending(reject) };

      function cancel() {
        job.reject(new Cancelled());
        if (running.has(id)) line.send({ id, cancel: true });
        advance();
      }

      signal?.addEventListener('abort', cancel);
      waiting.push(job);
      advance();
    });
}
