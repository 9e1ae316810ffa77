import fs from 'node:fs';
import path from 'node:path';

const LIBRARY = path.join(__dirname, '../../node_modules/expo-speech-recognition');
const KOTLIN = 'android/src/main/java/expo/modules/speechrecognition';

const linesWith = (file, pattern) =>
  fs
    .readFileSync(path.join(LIBRARY, file), 'utf8')
    .split('\n')
    .filter((line) => pattern.test(line))
    .map((line) => line.trim());

test('iOS refuses a language with no on-device model, and never lets a request use a server', () => {
  expect(linesWith('ios/ExpoSpeechRecognizer.swift', /supportsOnDevice|request\.requiresOnDevice/)).toEqual([
    'guard let recognizer, recognizer.isAvailable, recognizer.supportsOnDeviceRecognition else {',
    'request.requiresOnDeviceRecognition = true',
  ]);
});

test.each(['ExpoSpeechService.kt', 'ExpoSpeechRecognitionModule.kt'])(
  'Android survives destroy() in %s',
  (file) => {
    const calls = linesWith(`${KOTLIN}/${file}`, /(speech\?|recognizer)\.destroy\(\)/);
    expect(calls.length).toBeGreaterThan(0);
    for (const call of calls) expect(call).toMatch(/^runCatching \{ .* \}$/);
  },
);

test('Android keeps recognised text out of the system log', () => {
  expect(linesWith(`${KOTLIN}/ExpoSpeechService.kt`, /Log\.\w\(/)).toEqual([
    expect.stringContaining('Found service for package'),
  ]);
});
