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

  fail(error) {
    this.emit('error', { error, message: error });
    this.emit('end');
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
    if (isAndroid && recognizer.sessions.length > 0) this.emit('end');
    this.emit('audiostart', { uri: null });

    const [{ samples, sampleRate }] = decodeAudio([fs.readFileSync(diskPath(audioSource.uri))]);
    recognizer.sessions.push({ lang, seconds: samples.length / sampleRate });
    // Android never resamples.
    const isMisheard = isAndroid && sampleRate !== (audioSource.sampleRate ?? 16000);
    const phrases = isMisheard ? [] : phrasesIn(samples).slice(0, continuous ? Infinity : 1);
    if (phrases.length === 0) return this.fail('no-speech');

    for (const [index, { words, seconds }] of phrases.entries()) {
      const fault = recognizer.faultAt(recognizer.phraseCount++);
      if (fault) return fault === 'hang' ? undefined : this.fail(fault);
      const prefix = index > 0 ? ' ' : '';
      if (interimResults) this.emitResult(false, words.slice(0, 1), seconds, prefix);
      this.emitResult(true, words, seconds, prefix);
    }
    if (isAndroid) this.emit('nomatch');
    else this.emit('result', { isFinal: true, results: [] });
    return this.emit('end');
  }
}

export const ExpoSpeechRecognitionModule = new SpeechModule();
