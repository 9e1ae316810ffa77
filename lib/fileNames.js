// Reserved on some file system, or able to disguise the extension by reversing the text.
const UNSAFE = /[\\/:*?"<>|\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
// File systems allow 255 bytes; the rest is left for the extension and a receiver's " (2)".
const MAX_STEM_BYTES = 240;

function safeName(title) {
  const characters = Array.from(title.replace(UNSAFE, '-').replace(/^\./, '-'), (character) =>
    LONE_SURROGATE.test(character) ? '-' : character,
  );
  while (new TextEncoder().encode(characters.join('')).length > MAX_STEM_BYTES) characters.pop();
  return characters.join('').replace(WINDOWS_DEVICE, '$1-');
}

/** The name under which a title is shared. */
export function fileNameFor(title, extension) {
  const stem = safeName(title);
  return stem.toLowerCase().endsWith(`.${extension}`) ? stem : `${stem}.${extension}`;
}

/**
 * A function from a title to a name that it has not given before, as file systems that ignore case and the
 * form of accents see it. Without an extension it names a folder.
 */
export function uniqueNames() {
  const lastNumbers = new Map();
  const keyOf = (name) => name.normalize('NFC').toUpperCase();
  return (title, extension) => {
    // Windows drops the dots and spaces that end a name.
    const first = extension ? fileNameFor(title, extension) : safeName(title).replace(/[. ]$/, '-');
    const stem = extension ? first.slice(0, -extension.length - 1) : first;
    let name = first;
    while (lastNumbers.has(keyOf(name))) {
      const number = lastNumbers.get(keyOf(first)) + 1;
      lastNumbers.set(keyOf(first), number);
      name = `${stem} (${number})${first.slice(stem.length)}`;
    }
    lastNumbers.set(keyOf(name), 1);
    return name.normalize('NFC');
  };
}
