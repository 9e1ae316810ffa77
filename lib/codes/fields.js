// Each format's keys, in the order in which they are shown.
const WIFI = { S: 'network', I: 'user', P: 'password', T: 'security' };
const CARD = {
  FN: 'name',
  ORG: 'company',
  TITLE: 'role',
  TEL: 'phone',
  EMAIL: 'email',
  ADR: 'address',
  URL: 'website',
  BDAY: 'birthday',
  NOTE: 'note',
};
const BIZCARD = { FN: 'name', C: 'company', T: 'role', B: 'phone', M: 'phone', E: 'email', A: 'address' };

const FORMATS = [
  { start: /^WIFI:/i, names: WIFI, read: readWifi },
  { start: /^MECARD:/i, names: CARD, read: readMecard },
  { start: /^BIZCARD:/i, names: BIZCARD, read: readBizcard },
  { start: /^BEGIN:VCARD/i, names: CARD, read: readVcard },
];

/** What a Wi-Fi or contact code says, as `{ name, text }`, its name first. Empty for any other code. */
export function fieldsOf({ value }) {
  const whole = value.trim();
  const format = FORMATS.find(({ start }) => start.test(whole));
  if (!format) return [];
  const entries = format.read(whole.replace(format.start, ''));
  return Object.entries(format.names).flatMap(([wanted, name]) =>
    entries.filter(([key, text]) => key === wanted && text).map(([, text]) => ({ name, text })),
  );
}

const unescaped = (text) => text.replace(/\\([\\;,:"])/g, '$1');
const joined = (parts, separator) =>
  parts
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(separator);
const textAt = (entries, wanted) => entries.find(([key]) => key === wanted)?.[1];

/** Cuts at each separator that no backslash escapes. */
function split(text, separator) {
  const parts = [''];
  for (const piece of text.match(/\\?[^]/g) ?? []) {
    if (piece === separator) parts.push('');
    else parts[parts.length - 1] += piece;
  }
  return parts;
}

/** `[key, text]` for each `KEY:text;`. `tidy(key, text)` sees the text while it is still escaped. */
function readPairs(body, tidy = (_, text) => text) {
  return split(body, ';').map((pair) => {
    const [name, ...rest] = pair.split(':');
    const key = name.trim().toUpperCase();
    return [key, unescaped(tidy(key, rest.join(':')))];
  });
}

function readWifi(body) {
  return readPairs(body, (key, text) =>
    // Quotes tell a name or password from the hexadecimal that it resembles.
    key === 'T' ? text.replace(/^nopass$/i, '') : text.replace(/^"([\da-f]+)"$/i, '$1'),
  );
}

function readMecard(body) {
  const entries = readPairs(body, (key, text) => {
    if (key === 'N') return joined(split(text, ',').reverse(), ' ');
    return key === 'ADR' ? joined(split(text, ','), ', ') : text;
  });
  return [...entries, ['FN', textAt(entries, 'N')]];
}

function readBizcard(body) {
  const entries = readPairs(body);
  return [...entries, ['FN', joined([textAt(entries, 'N'), textAt(entries, 'X')], ' ')]];
}

function readVcard(body) {
  const unfolded = body.replace(/\r\n?/g, '\n').replace(/\n[ \t]|=\n(?==)/g, '');
  const lines = unfolded.matchAll(/^(?:[\w-]+\.)?([\w-]+)(;[^:\n]*)?:(.*)$/gm);
  const entries = Array.from(lines, ([, name, options = '', written]) => {
    const key = name.toUpperCase();
    const parts = split(/QUOTED-PRINTABLE/i.test(options) ? fromQuotedPrintable(written) : written, ';');
    const [family, given, middle, prefix, suffix] = parts;
    const text = key === 'N' ? joined([prefix, given, middle, family, suffix], ' ') : joined(parts, ', ');
    return [key, unescaped(split(text, '\\n').join('\n')).replace(/^tel:/, '')];
  });
  return textAt(entries, 'FN') ? entries : [...entries, ['FN', textAt(entries, 'N')]];
}

const fromQuotedPrintable = (text) =>
  text.replace(/(=[\da-f]{2})+/gi, (run) =>
    new TextDecoder().decode(Uint8Array.from(run.slice(1).split('='), (byte) => parseInt(byte, 16))),
  );
