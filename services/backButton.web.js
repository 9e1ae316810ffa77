const handlers = [];

// In the capture phase, since text fields stop their key events.
addEventListener('keydown', (event) => event.key === 'Escape' && handlers.at(-1)?.(), true);

export function interceptBack(handler) {
  handlers.push(handler);
  return () => void handlers.splice(handlers.indexOf(handler), 1);
}
