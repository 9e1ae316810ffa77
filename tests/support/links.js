import { onNewDevice } from './device';

const listeners = new Set();
let lastLink = null;

/** What expo-linking does with a link from the system: it keeps the last, and tells whoever listens. */
export const fakeLinking = {
  getLinkingURL: () => lastLink,
  clearInitialURL: () => void (lastLink = null),
  addEventListener(_, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

onNewDevice(fakeLinking.clearInitialURL);

export function sendLink(url) {
  lastLink = url;
  listeners.forEach((listener) => listener({ url }));
}
