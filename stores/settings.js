import { defaultLanguageFor } from '../config/languages';
import { readingLanguageFor } from '../config/reading';
import { deviceLanguageTag } from '../services/deviceLanguage';
import { createSingleRecord } from './createSingleRecord';

export const settings = createSingleRecord('settings', {
  backedUpAt: null,
  scanFilter: 'original',
  compressionLevel: 'medium',
  language: defaultLanguageFor(deviceLanguageTag()),
  readingLanguage: readingLanguageFor(deviceLanguageTag()),
});
