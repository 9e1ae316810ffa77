import { LANGUAGES, defaultLanguageFor } from '../../config/languages';
import { appendPhrase } from '../../lib/transcript';

test.each([
  ['', 'Hello.', true, 'Hello.'],
  ['Hello.', 'Again', false, 'Hello. Again'],
  ['Hello.', 'Again', true, 'Hello.\n\nAgain'],
  ['The rent', 'is due', true, 'The rent is due'],
  ['My note\n', 'More', true, 'My note\nMore'],
  ['今日は', '晴れです', false, '今日は晴れです'],
])('%j followed by %j', (text, phrase, startsPiece, expected) => {
  expect(appendPhrase(text, phrase, { startsPiece })).toBe(expected);
});

test.each([
  ['en-GB', 'en-GB'],
  ['en-DE', 'en-US'],
  ['de-AT', 'de-DE'],
  ['pt', 'pt-BR'],
  ['zh-Hant', 'zh-TW'],
  ['zh-Hans-SG', 'zh-CN'],
  ['is-IS', 'en-US'],
])('a device set to %s transcribes in %s', (locale, expected) => {
  expect(defaultLanguageFor(locale)).toBe(expected);
  expect(LANGUAGES.map(({ tag }) => tag)).toContain(expected);
});
