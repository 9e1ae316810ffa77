import { runLanes } from '../../scripts/support/lanes';

const step = (name, status) => ({
  name,
  args: ['-e', `console.log('${name} ran'); process.exit(${status})`],
});

test('a failed step in any lane fails `npm test`, and every step’s output is printed whole', async () => {
  let printed = '';
  const lanes = [[step('one', 0)], [step('two', 1), step('three', 0)]];
  await expect(runLanes(lanes, { write: (text) => (printed += text) })).rejects.toThrow(/^Failed: two$/);
  expect(printed).toBe('\n== one\none ran\n\n== two\ntwo ran\n\n== three\nthree ran\n');
});
