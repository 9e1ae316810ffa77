import { defaultLanguageFor } from '../config/languages';
import { deviceLanguageTag } from '../services/deviceLanguage';
import { createSingleRecord } from './createSingleRecord';

export const settings = createSingleRecord('settings', {
  scanFilter: 'original',
  compressionLevel: 'medium',
  language: defaultLanguageFor(deviceLanguageTag()),
});
