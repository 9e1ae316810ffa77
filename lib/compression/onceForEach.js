/** Keeps what `encode(encoding, signal)` gave for each encoding. A call that failed or was cancelled is not kept. */
export function onceForEach(encode) {
  const made = new Map();
  return async (encoding, signal) => {
    if (!made.has(encoding)) made.set(encoding, await encode(encoding, signal));
    return made.get(encoding);
  };
}
