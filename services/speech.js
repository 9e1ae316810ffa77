// The device's own recogniser, held to on-device mode. A problem is 'unavailable', 'needsDownload',
// 'permission', 'endedEarly' (the rest of the file went unheard) or 'failed' (worth another try).
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { RECOGNIZER, SAMPLE_RATE } from '../config/recording';

// Android's names for the languages that it does not know by their usual tags.
const ANDROID_TAGS = {
  'zh-CN': 'cmn-Hans-CN',
  'zh-TW': 'cmn-Hant-TW',
  'zh-HK': 'yue-Hant-HK',
  'he-IL': 'iw-IL',
};

const PROBLEMS = {
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
  'not-allowed': 'permission',
};
const SILENCES = ['no-speech', 'speech-timeout'];

// The library feeds a file at most this much sound for each delay. A session that ends sooner than that
// allows has given up part-way, as recognisers do in a silence; no event says so.
const CHUNK_SECONDS = Platform.OS === 'android' ? 0.135 : 0.256;
const secondsFedIn = (milliseconds) => (milliseconds / RECOGNIZER.chunkDelayMs) * CHUNK_SECONDS;

const nativeTagIn = (tags, language) => [language, ANDROID_TAGS[language]].find((tag) => tags.includes(tag));

async function findAndroidLanguage(language) {
  // Before Android 13 the recogniser takes no files.
  if (Platform.Version < 33 || !recognizer.supportsOnDeviceRecognition()) return { problem: 'unavailable' };
  // Some recognisers cannot list their languages; they still refuse one that they lack.
  const known = await recognizer.getSupportedLocales({}).catch(() => null);
  if (!known) return { tag: language };
  const installed = nativeTagIn(known.installedLocales, language);
  if (installed) return { tag: installed };
  const tag = nativeTagIn(known.locales, language);
  return { tag, problem: tag ? 'needsDownload' : 'unavailable' };
}

/** Android only. Resolves to whether the language is ready, rather than still on its way. */
export async function requestLanguageDownload(language) {
  const { tag = language } = await findAndroidLanguage(language);
  return (await recognizer.androidTriggerOfflineModelDownload({ locale: tag })).status === 'download_success';
}

/** Resolves to `{ problem }` or `{ recognize(uri, { seconds, signal, onPhrase }) }`, which gives a problem or null. */
export async function openRecognizer(language) {
  // iOS can only be asked by trying: see the patch to expo-speech-recognition.
  const { tag, problem } =
    Platform.OS === 'android' ? await findAndroidLanguage(language) : { tag: language };
  if (problem) return { problem };
  // The library demands it even for a file.
  if (!(await recognizer.requestMicrophonePermissionsAsync()).granted) return { problem: 'permission' };
  return { recognize: (uri, options) => recognize(uri, tag, options) };
}

function recognize(uri, lang, { seconds, signal, onPhrase }) {
  return new Promise((resolve) => {
    let hasBegun = false;
    let startedAt = null;
    let problem = null;
    let unconfirmed = '';
    let lastPhraseKey = null;
    let timer;

    function waitAtMost(milliseconds, onTimeout) {
      clearTimeout(timer);
      timer = setTimeout(onTimeout, milliseconds);
    }

    function finish() {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', abort);
      if (unconfirmed) onPhrase(unconfirmed);
      resolve(problem);
    }

    function abort() {
      onError({ error: 'aborted' });
      recognizer.abort();
    }

    function onError({ error }) {
      hasBegun = true;
      if (!SILENCES.includes(error)) problem ??= PROBLEMS[error] ?? 'failed';
      // One of iOS's errors is followed by no end.
      waitAtMost(RECOGNIZER.endMs, finish);
    }

    function onAudioStart({ timestamp }) {
      hasBegun = true;
      startedAt = timestamp;
    }

    function onAudioEnd({ timestamp }) {
      if (startedAt !== null && secondsFedIn(timestamp - startedAt) < seconds) problem ??= 'endedEarly';
    }

    // Each pause ends a phrase with a final result, and the next result starts from nothing.
    function onResult({ isFinal, results: [best] }) {
      if (!problem) waitAtMost(RECOGNIZER.stallMs, abort);
      const text = best?.transcript.trim();
      if (!text) return;
      unconfirmed = isFinal ? '' : text;
      if (!isFinal) return;
      // iOS can close a session by repeating its last phrase, timing and all.
      const key = best.segments.length > 0 ? `${best.segments[0].startTimeMillis} ${text}` : null;
      if (key === null || key !== lastPhraseKey) onPhrase(text);
      lastPhraseKey = key;
    }

    const subscriptions = [
      recognizer.addListener('audiostart', onAudioStart),
      recognizer.addListener('audioend', onAudioEnd),
      recognizer.addListener('result', onResult),
      recognizer.addListener('error', onError),
      // Android can end a session twice, and the second end must not close the next one.
      recognizer.addListener('end', () => hasBegun && finish()),
    ];
    signal.addEventListener('abort', abort);
    waitAtMost(RECOGNIZER.stallMs, abort);
    recognizer.start({
      lang,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: 'dictation',
      audioSource: {
        uri,
        sampleRate: SAMPLE_RATE,
        audioChannels: 1,
        chunkDelayMillis: RECOGNIZER.chunkDelayMs,
      },
    });
  });
}
