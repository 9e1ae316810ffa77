import { READING_OFF } from '../../config/reading';
import { encodeRecord } from '../../stores/recordFormat';

/** The stored settings of a user who has turned text recognition off, which keeps tests quick. */
export const READING_OFF_ENTRY = [
  'settings:current',
  encodeRecord({ id: 'current', readingLanguage: READING_OFF }),
];
