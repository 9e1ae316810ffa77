// The checks that every other browser test leans on must themselves be able to fail.
import { serveWeb } from '../../scripts/support/webServer';
import { throwOnProblems } from './support/openApp';
import { expect, test } from './support/test';

test('a request to another origin is stopped, and fails the test', async ({ app }) => {
  const other = await serveWeb(__dirname);
  const address = `${other.origin}/harness.test.js`;
  const outcome = await app.page.evaluate(
    (url) =>
      fetch(url, { mode: 'no-cors' }).then(
        () => 'sent',
        () => 'stopped',
      ),
    address,
  );
  other.close();

  expect(outcome).toBe('stopped');
  expect(() => throwOnProblems([app])).toThrow(address);
  app.problems.pop();
});

test('an uncaught error fails the test', async ({ app }) => {
  await app.page.evaluate(() => void Promise.reject(new Error('Nobody caught this')));

  await expect.poll(() => app.problems).toHaveLength(1);
  expect(() => throwOnProblems([app])).toThrow('Nobody caught this');
  app.problems.pop();
});
