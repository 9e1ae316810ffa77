import pLimit from 'p-limit';
import { create } from 'zustand';
import { RENDERER } from '../../config/pdfs';
import { toBase64 } from '../../lib/base64';
import { Cancelled, UserError, throwIfCancelled } from '../../lib/errors';
import { strings } from '../../locales';
import { readRange } from '../files';

const ATTEMPTS = 2;

/** `line` joins the app to one view, which the host mounts for as long as it is set. */
export const useRenderer = create(() => ({ line: null, busy: false }));

let linesOpened = 0;

/** Calls cross from the view to the app only, so the view asks for work and the app keeps it waiting. */
function openLine() {
  let waitingView = null;
  let job = null;

  function finish(answer) {
    clearTimeout(job?.timer);
    job?.resolve(answer);
    job = null;
  }

  function close() {
    finish(null);
    if (useRenderer.getState().line === line) useRenderer.setState({ line: null });
  }

  function restartClock() {
    if (!job) return;
    clearTimeout(job.timer);
    job.timer = setTimeout(close, RENDERER.timeLimitMs);
  }

  function handOver() {
    if (!job || !waitingView) return;
    job.taken = true;
    waitingView(job.request);
    waitingView = null;
  }

  const line = {
    id: ++linesOpened,
    close,
    /** Resolves with the view's answer, or with null if the view is lost. */
    ask: (request) =>
      new Promise((resolve) => {
        job = { request, resolve };
        restartClock();
        handOver();
      }),
    // A view that was reloaded in the middle of a job comes back with no answer.
    exchange: (answer) =>
      new Promise((resolve) => {
        if (job?.taken && !answer) return close();
        if (job?.taken) finish(answer);
        waitingView = resolve;
        handOver();
      }),
    async readRange(location, start, length) {
      restartClock();
      return toBase64(await readRange(location, start, length));
    },
  };
  useRenderer.setState({ line });
  return line;
}

async function askUntilAnswered(request, signal) {
  useRenderer.setState({ busy: true });
  try {
    // The system ends a web view to free memory, and the clock runs out while the app is suspended.
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      throwIfCancelled(signal);
      const answer = await (useRenderer.getState().line ?? openLine()).ask(request);
      if (answer) return answer;
    }
    throw new UserError(strings.pdfs.rendererStopped);
  } finally {
    useRenderer.setState({ busy: false });
  }
}

const inTurn = pLimit(1);

/** Starts the view if need be. Cancelling rejects at once, and the view's answer is then dropped. */
export function askRenderer(request, signal) {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new Cancelled());
    signal?.addEventListener('abort', cancel);
    inTurn(() => askUntilAnswered(request, signal))
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', cancel));
  });
}
