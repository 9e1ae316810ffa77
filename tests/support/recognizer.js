import { onNewDevice } from './device';

/** What a test sets up and observes of the phone's speech recogniser. */
export const recognizer = {};

onNewDevice(() =>
  Object.assign(recognizer, {
    /** Languages with a model on the device, and those that it merely knows. */
    installed: ['en-US'],
    known: ['en-US', 'de-DE'],
    /** Asked before each phrase, counted over all sessions: gives an error code, 'hang' or nothing. */
    faultAt: () => null,
    /** It ends a session after a silence of this length. */
    patienceSeconds: Infinity,
    /** `{ lang, seconds }` of each file that was heard. */
    sessions: [],
    phraseCount: 0,
  }),
);
