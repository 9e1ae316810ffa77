import fc from 'fast-check';
import { twoLinesOf } from '../../lib/twoLines';

test('a title that fits two lines is left to wrap', () => {
  expect(twoLinesOf('Scan 2027-01-07 10:30 (1 of 2)', 20)).toBeNull();
});

test.each([
  ['Tenancy agreement for 14 Mill Lane, Leeds (compressed)', 'Leeds (compressed)'],
  ['Tenancy agreement for 14 Mill Lane (1 of 2) (compressed)', '(1 of 2) (compressed)'],
  ['Statement_0012345678_current_account_2027-01', 'rrent_account_2027-01'],
  ['賃貸借契約書および重要事項説明書と付属書類一式の写し第二版', '書類一式の写し第二版'],
])('%s keeps its end', (title, end) => {
  expect(twoLinesOf(title, 21)[1]).toBe(end);
});

test('the two lines hold the whole title', () => {
  const isWhole = (title, letters) => (twoLinesOf(title, letters) ?? [title]).join('') === title;
  const titles = fc.string({
    unit: fc.constantFrom('a', 'W', ' ', '(', ')', '字', '😀'),
    maxLength: 80,
    size: 'max',
  });
  fc.assert(fc.property(titles, fc.integer({ min: 1, max: 40 }), isWhole), { seed: 1 });
});
