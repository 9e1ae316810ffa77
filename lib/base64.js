// Few enough to pass as the arguments of one call.
const CHUNK = 8192;

export function toBase64(bytes) {
  return btoa(toLatin1(bytes));
}

/** One character a byte. Hermes's TextDecoder knows only UTF-8. */
export function toLatin1(bytes) {
  const parts = [];
  for (let at = 0; at < bytes.length; at += CHUNK) {
    parts.push(String.fromCharCode.apply(null, bytes.subarray(at, at + CHUNK)));
  }
  return parts.join('');
}

export function fromBase64(text) {
  const latin1 = atob(text);
  const bytes = new Uint8Array(latin1.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = latin1.charCodeAt(at);
  return bytes;
}
