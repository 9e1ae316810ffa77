// Reserved on some file system, or able to disguise the extension by reversing the text.
const UNSAFE = /[\\/:*?"<>|\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;
// File systems allow 255 bytes; the rest is left for the extension and a receiver's " (2)".
const MAX_STEM_BYTES = 240;

/** The name under which a title is shared. */
export function fileNameFor(title, extension) {
  const characters = Array.from(title.replace(UNSAFE, '-').replace(/^\./, '-'), (character) =>
    LONE_SURROGATE.test(character) ? '-' : character,
  );
  while (new TextEncoder().encode(characters.join('')).length > MAX_STEM_BYTES) characters.pop();
  const stem = characters.join('').replace(WINDOWS_DEVICE, '$1-');
  return stem.toLowerCase().endsWith(`.${extension}`) ? stem : `${stem}.${extension}`;
}
