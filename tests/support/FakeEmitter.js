/** A native module's events, which reach JavaScript in order but later. */
export class FakeEmitter {
  listeners = new Set();

  addListener(name, listener) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(name, body) {
    setImmediate(() => [...this.listeners].forEach((entry) => entry.name === name && entry.listener(body)));
  }
}
