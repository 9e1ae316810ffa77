import path from 'node:path';
import { withApp } from '../../tests/browser/support/openApp';

export const usage = '--out DIR [--path /ROUTE] [--tap NAME]... [--dark] [--width 390] [--stand-ins]';

export const options = {
  path: { type: 'string', default: '/' },
  tap: { type: 'string', multiple: true, default: [] },
  dark: { type: 'boolean' },
  width: { type: 'string', default: '390' },
  'stand-ins': { type: 'boolean' },
};

export async function run({ values, out, report }) {
  const { dark, width, 'stand-ins': standIns } = values;
  await withApp({ path: values.path, dark, width: Number(width), standIns }, async (app) => {
    for (const name of values.tap) {
      const control = app.page
        .getByLabel(name, { exact: true })
        .or(app.page.getByText(name, { exact: true }));
      await control.filter({ visible: true }).last().click();
    }
    const output = path.join(out, 'screenshot.png');
    await app.screenshot(output);
    report({ name: 'screenshot', output, outcome: 'saved' });
  });
}
