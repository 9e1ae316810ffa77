import { defaultLanguageFor } from '../config/languages';
import { deviceLanguageTag } from '../services/deviceLanguage';
import { createSingleRecord } from './createSingleRecord';

export const settings = createSingleRecord('settings', {
  backedUpAt: null,
  scanFilter: 'original',
  compressionLevel: 'medium',
  language: defaultLanguageFor(deviceLanguageTag()),
});
