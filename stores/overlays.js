import { create } from 'zustand';

/** What is shown above every screen: a queue of dialogs, and one toast. */
export const useOverlays = create(() => ({ dialogs: [], toast: null }));

let lastKey = 0;

/** `tone` is success, error or primary; `action` is `{ label, onPress }`. */
export const showToast = ({ tone = 'success', ...toast }) =>
  useOverlays.setState({ toast: { ...toast, tone, key: ++lastKey } });

export const hideToast = () => useOverlays.setState({ toast: null });

const ask = (kind, whenDismissed) => (request) =>
  new Promise((resolve) => {
    const { dialogs } = useOverlays.getState();
    const isDoubleTap = dialogs.some(
      (open) => open.title === request.title && open.message === request.message,
    );
    if (isDoubleTap) return resolve(whenDismissed);
    const key = ++lastKey;
    const answer = (value) => {
      useOverlays.setState((state) => ({ dialogs: state.dialogs.filter((open) => open.key !== key) }));
      resolve(value);
    };
    const dialog = { ...request, kind, key, answer, dismiss: () => answer(whenDismissed) };
    useOverlays.setState({ dialogs: [...dialogs, dialog] });
  });

/** Withdraws the questions of a screen that has gone. Notices and typed text still hold on the next one. */
export function dismissQuestions() {
  for (const { kind, dismiss } of useOverlays.getState().dialogs) {
    if (kind === 'confirm' || kind === 'choice') dismiss();
  }
}

/** `{ title, message }`, with an OK button. */
export const inform = ask('inform');

/** `{ title, message, confirmLabel, cancelLabel, destructive }`; resolves to whether the user agreed. */
export const confirm = ask('confirm', false);

/**
 * `{ title, label, initialValue, confirmLabel, input, onSubmit(text) }`, with props for the field in
 * `input`; resolves to what `onSubmit` gave, or
 * null. If `onSubmit` throws, the dialog stays open and shows why beside the text.
 */
export const askText = ask('text', null);

/** `{ title, options: [{ label, detail, icon, selected, tone }] }`; resolves to the chosen option, or null. */
export const choose = ask('choice', null);
