const WEB_LINK = /^(https?)(:\/\/[^\s/\\?#]\S*)$/i;
// Control and text-direction characters can make a link read as another.
const HIDDEN_CHARACTER = /[\u0000-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/;
const PRODUCT_FORMATS = ['ean13', 'ean8', 'upc_a'];

/** The address to open if the whole value is one http or https link, otherwise null. */
export function linkIn(value) {
  const match = WEB_LINK.exec(value.trim());
  if (!match || HIDDEN_CHARACTER.test(match[0])) return null;
  // Android finds no browser for an upper-case scheme.
  return match[1].toLowerCase() + match[2];
}

export function kindOf({ value, format }) {
  const text = value.trim();
  if (linkIn(text)) return 'url';
  if (/^WIFI:/i.test(text)) return 'wifi';
  if (/^(BEGIN:VCARD|MECARD:|BIZCARD:)/i.test(text)) return 'contact';
  if (PRODUCT_FORMATS.includes(format) || /^[a-z][a-z0-9+.-]*:\S/i.test(text)) return 'other';
  return 'text';
}
