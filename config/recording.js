export const MAX_RECORDING_SECONDS = 2 * 60 * 60;

// Android's recogniser never resamples, so every platform records what it expects.
export const SAMPLE_RATE = 16000;
export const AAC_BIT_RATE = 32000;

// Held while recording and given back at Stop, so that a full disk still has room for the record.
export const RESERVE_BYTES = 512 * 1024;

export const METER = { intervalMs: 100, floorDb: -60, noSignalDb: -160, noSignalSeconds: 5 };

// The recogniser gets a piece at a time, ended at the quietest moment of its last seconds.
// One that the recogniser gives up on is halved, unless it is this short already.
export const PIECE = { seconds: 60, searchSeconds: 10, shortestSeconds: 2 };

export const RECOGNIZER = { chunkDelayMs: 50, stallMs: 60000, endMs: 2000, attempts: 3, retryMs: 500 };

export const TRANSCRIPT_SAVE_DELAY_MS = 600;
