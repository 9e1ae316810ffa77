import { compareHearings } from '../../lib/repeatedWords';

test.each([
  ['', 'The rent is due.', 'The rent is due.', ''],
  ['the rent is due', 'The rent is due. Pay it today.', 'Pay it today.', ''],
  ['The rent his due', 'Well, the rent is due on Monday', 'on Monday', ''],
  ['So the rent is due', 'The rent is due on Monday', 'on Monday', ''],
  ['yes yes', 'yes yes yes no', 'yes no', ''],
  ['The rent is due on Monday', 'The rent is', '', 'due on Monday'],
  ['The rent is due', '', '', 'The rent is due'],
  ['The rent is due', 'Goodbye now', 'Goodbye now', ''],
  ['今日は晴れです', '今日は、晴れです。明日は雨', '明日は雨', ''],
])('%j heard again as %j', (first, second, added, ahead) => {
  expect(compareHearings(first, second)).toEqual({ added, ahead });
});
