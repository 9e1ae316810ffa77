import { UserError, describeError } from '../../lib/errors';
import { strings } from '../../locales';

const { errors } = strings.common;

test.each([
  ['write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['java.io.FileNotFoundException: /data/a.pdf: open failed: ENOSPC', 'diskFull'],
  ['java.io.FileNotFoundException: /data/a.pdf: open failed: EACCES (Permission denied)', 'noAccess'],
  ['The file “a.pdf” couldn’t be opened because there is no such file.', 'fileMissing'],
  ['java.lang.OutOfMemoryError: Failed to allocate a 48000012 byte allocation', 'outOfMemory'],
  ['disk I/O error (code 778 SQLITE_IOERR_WRITE)', 'storageFault'],
  ["Property 'title' doesn't exist", 'unexpected'],
  ['Expected instance of PDFDict, but got instance of undefined', 'unexpected'],
])('%s is told as %s', (message, cause) => {
  expect(errors[cause]).toEqual(expect.any(String));
  expect(describeError(new Error(message))).toBe(errors[cause]);
});

test('only a message written for the user is shown as it is', () => {
  expect(describeError(new UserError('Give it a name.'))).toBe('Give it a name.');
  for (const thrown of [undefined, null, 'E_FAIL', {}]) expect(describeError(thrown)).toBe(errors.unexpected);
});
