let linesOpened = 0;

/**
 * Joins the app to one run of a view. Calls cross from the view to the app only, so the view asks for its
 * next message and the app keeps it waiting. engine/bridge/serve is the other end.
 */
export function openLine({ onStarted, onFailedToStart, onAnswer, onRead, onClosed }) {
  const messages = [];
  let waitingView = null;
  let state = 'starting';

  function deliver() {
    if (!waitingView || messages.length === 0) return;
    waitingView(messages.shift());
    waitingView = null;
  }

  function close() {
    if (state === 'closed') return;
    state = 'closed';
    onClosed();
  }

  function failedToStart(cause) {
    if (state !== 'starting') return;
    onFailedToStart(cause);
    close();
  }

  const actions = {
    async started(atOnce) {
      // A view that starts again was reloaded, and has lost its work.
      if (state !== 'starting') return close();
      state = 'started';
      onStarted(atOnce);
    },
    failedToStart: async (cause) => failedToStart(cause),
    receive: () =>
      new Promise((resolve) => {
        waitingView = resolve;
        deliver();
      }),
    async reply(id, answer) {
      if (state !== 'closed') onAnswer(id, answer);
    },
    read: async (id, ...what) => onRead(id, ...what),
  };

  function send(message) {
    messages.push(message);
    deliver();
  }

  return { id: ++linesOpened, actions, send, close };
}
