import fs from 'node:fs';
import { filesUnder } from '../../scripts/support/stamps';
import { hasAndroidTests, keepTestsFor } from '../support/jest/platformTags';

const namesIn = ({ name, children }) => children?.flatMap(namesIn) ?? [name];

function testsRunAs(platform, firstLine) {
  const file = {
    children: [
      { name: 'plain' },
      { name: 'tagged @android' },
      { name: 'a group @android-only', children: [{ name: 'grouped' }] },
    ],
  };
  keepTestsFor(platform, file, firstLine);
  return namesIn(file);
}

test('a tag on a test, a group or a file decides where it runs', () => {
  expect(testsRunAs('ios', '')).toEqual(['plain', 'tagged @android']);
  expect(testsRunAs('android', '')).toEqual(['tagged @android', 'grouped']);
  expect(testsRunAs('android', '// @android')).toEqual(['plain', 'tagged @android', 'grouped']);
});

test('a test file that asks for the platform has a test tagged @android', () => {
  const asking = filesUnder('tests/phone').filter(
    (file) => file.endsWith('.test.js') && /Platform\.OS|EXPO_OS/.test(fs.readFileSync(file, 'utf8')),
  );
  expect(asking.filter((file) => !hasAndroidTests(file))).toEqual([]);
});
