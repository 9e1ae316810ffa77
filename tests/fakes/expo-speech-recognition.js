import fs from 'node:fs';
import { Platform } from 'react-native';
import { decodeAudio } from '../support/decodeAudio';
import { diskPath } from '../support/device';
import { FakeEmitter } from '../support/FakeEmitter';
import { microphone } from '../support/microphone';
import { recognizer } from '../support/recognizer';
import { wordsIn } from '../support/sound';

// Follows the patched Swift and Kotlin modules. It decodes the file that it is given and reads the
// words from the samples, so a piece that is cut, ordered or encoded wrongly gives the wrong text.

const isAndroid = Platform.OS === 'android';
const PHRASE_GAP_SECONDS = 1.5;

// Android waits 4192ths of the delay for each byte, in whole milliseconds; iOS all of it for 4096 samples.
const feedingMs = (seconds, delay) =>
  isAndroid
    ? Math.ceil((seconds * 16000) / 1024) * Math.floor((2048 / 4192) * delay)
    : Math.ceil((seconds * 16000) / 4096) * delay;

/** When a recogniser that gives up after a long silence would do so. */
function givingUpAt(samples) {
  const starts = [0, ...wordsIn(samples).map(({ seconds }) => seconds), Infinity];
  const { patienceSeconds } = recognizer;
  return starts.find((start, index) => starts[index + 1] - start >= patienceSeconds) + patienceSeconds;
}

function phrasesIn(samples) {
  const phrases = [];
  let lastSeconds = -Infinity;
  for (const { word, seconds } of wordsIn(samples)) {
    if (seconds - lastSeconds > PHRASE_GAP_SECONDS) phrases.push({ words: [], seconds });
    phrases.at(-1).words.push(word);
    lastSeconds = seconds;
  }
  return phrases;
}

class SpeechModule extends FakeEmitter {
  requestMicrophonePermissionsAsync = async () => ({ granted: microphone.isAllowed });

  // On iOS these two say nothing about the language that is asked for.
  supportsOnDeviceRecognition = () => true;

  getSupportedLocales = async () => ({
    locales: recognizer.known,
    installedLocales: isAndroid ? recognizer.installed : recognizer.known,
  });

  async androidTriggerOfflineModelDownload({ locale }) {
    recognizer.installed.push(locale);
    return { status: 'download_success' };
  }

  clock = 0;

  end() {
    this.emit('audioend', { uri: null, timestamp: this.clock });
    this.emit('end');
  }

  fail(error) {
    this.emit('error', { error, message: error });
    this.end();
  }

  abort() {
    this.fail('aborted');
  }

  emitResult(isFinal, words, seconds, prefix) {
    const segments = isAndroid ? [] : [{ startTimeMillis: 1000 * seconds }];
    this.emit('result', { isFinal, results: [{ transcript: prefix + words.join(' '), segments }] });
  }

  start({ lang, requiresOnDeviceRecognition, continuous, interimResults, audioSource }) {
    if (requiresOnDeviceRecognition !== true) throw new Error('The sound would have gone to a server');
    if (!microphone.isAllowed) return this.fail('not-allowed');
    if (isAndroid && Platform.Version < 33) return this.fail('audio-capture');
    if (!recognizer.known.includes(lang)) return this.fail('language-not-supported');
    if (!recognizer.installed.includes(lang)) {
      return this.fail(isAndroid ? 'language-not-supported' : 'service-not-allowed');
    }
    // Android may still be ending the session before.
    if (isAndroid && recognizer.sessions.length > 0) this.end();
    this.emit('audiostart', { uri: null, timestamp: this.clock });

    const [{ samples, sampleRate }] = decodeAudio([fs.readFileSync(diskPath(audioSource.uri))]);
    const length = samples.length / sampleRate;
    recognizer.sessions.push({ lang, seconds: length });
    const heardSeconds = Math.min(length, givingUpAt(samples));
    // The decoder here drops a frame, which a phone's does not.
    this.clock += feedingMs(heardSeconds + 0.064, audioSource.chunkDelayMillis);
    // Android never resamples.
    const isMisheard = isAndroid && sampleRate !== (audioSource.sampleRate ?? 16000);
    const heard = samples.subarray(0, isMisheard ? 0 : heardSeconds * sampleRate);
    const phrases = phrasesIn(heard).slice(0, continuous ? Infinity : 1);
    if (phrases.length === 0) return this.fail('no-speech');

    for (const [index, { words, seconds }] of phrases.entries()) {
      const fault = recognizer.faultAt(recognizer.phraseCount++);
      if (fault) return fault === 'hang' ? undefined : this.fail(fault);
      const prefix = index > 0 ? ' ' : '';
      if (interimResults) this.emitResult(false, words.slice(0, 1), seconds, prefix);
      this.emitResult(true, words, seconds, prefix);
    }
    if (isAndroid) return this.fail('no-speech');
    this.emit('result', { isFinal: true, results: [] });
    return this.end();
  }
}

export const ExpoSpeechRecognitionModule = new SpeechModule();
