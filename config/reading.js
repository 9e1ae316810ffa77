/** The languages whose models are in the app, by the device's code for each. */
export const READING_LANGUAGES = { en: 'eng', de: 'deu', fr: 'fra', es: 'spa', it: 'ita', pt: 'por' };

export const READING_OFF = 'off';

export const readingLanguageFor = (localeTag) => READING_LANGUAGES[localeTag.split(/[-_]/)[0]] ?? 'eng';

export const READING = {
  /** A picture is read at no fewer pixels than A4 has at 200 dpi, and no more than it has at 300. */
  minPixels: 4e6,
  maxPixels: 9e6,
  pdfDpi: 250,
  /** A page of a PDF with fewer words of its own may be a scan with a stamp on it, so its picture is read too. */
  minOwnWords: 12,
  /** How long the app has to be left alone before reading goes on. */
  restMs: 400,
};

/** How many files the search index is kept in. */
export const SEARCH_SHARDS = 64;
