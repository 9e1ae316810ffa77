// Languages that Apple's or Google's on-device recogniser offers. Whether one works still depends
// on the phone. Among regions of one language, the first is the default.
export const LANGUAGES = [
  { tag: 'ar-SA', name: 'Arabic' },
  { tag: 'zh-HK', name: 'Cantonese' },
  { tag: 'zh-CN', name: 'Chinese (Simplified)' },
  { tag: 'zh-TW', name: 'Chinese (Traditional)' },
  { tag: 'da-DK', name: 'Danish' },
  { tag: 'nl-NL', name: 'Dutch' },
  { tag: 'en-US', name: 'English (United States)' },
  { tag: 'en-GB', name: 'English (United Kingdom)' },
  { tag: 'en-AU', name: 'English (Australia)' },
  { tag: 'en-CA', name: 'English (Canada)' },
  { tag: 'en-IN', name: 'English (India)' },
  { tag: 'fi-FI', name: 'Finnish' },
  { tag: 'fr-FR', name: 'French (France)' },
  { tag: 'fr-CA', name: 'French (Canada)' },
  { tag: 'de-DE', name: 'German' },
  { tag: 'he-IL', name: 'Hebrew' },
  { tag: 'hi-IN', name: 'Hindi' },
  { tag: 'id-ID', name: 'Indonesian' },
  { tag: 'it-IT', name: 'Italian' },
  { tag: 'ja-JP', name: 'Japanese' },
  { tag: 'ko-KR', name: 'Korean' },
  { tag: 'nb-NO', name: 'Norwegian' },
  { tag: 'pl-PL', name: 'Polish' },
  { tag: 'pt-BR', name: 'Portuguese (Brazil)' },
  { tag: 'pt-PT', name: 'Portuguese (Portugal)' },
  { tag: 'ru-RU', name: 'Russian' },
  { tag: 'es-ES', name: 'Spanish (Spain)' },
  { tag: 'es-MX', name: 'Spanish (Mexico)' },
  { tag: 'es-US', name: 'Spanish (United States)' },
  { tag: 'sv-SE', name: 'Swedish' },
  { tag: 'th-TH', name: 'Thai' },
  { tag: 'tr-TR', name: 'Turkish' },
  { tag: 'uk-UA', name: 'Ukrainian' },
  { tag: 'vi-VN', name: 'Vietnamese' },
];

/** The listed tag nearest to a device's locale, such as "de-AT" or "zh-Hant-TW". */
export function defaultLanguageFor(localeTag) {
  const [language, ...subtags] = localeTag.split(/[-_]/);
  const tags = LANGUAGES.map(({ tag }) => tag).filter((tag) => tag.startsWith(`${language}-`));
  const sameRegion = tags.find((tag) => subtags.includes(tag.slice(-2)));
  if (language === 'zh') return sameRegion ?? (subtags.includes('Hant') ? 'zh-TW' : 'zh-CN');
  return sameRegion ?? tags[0] ?? 'en-US';
}

export function languageName(tag) {
  return LANGUAGES.find((language) => language.tag === tag)?.name ?? tag;
}
