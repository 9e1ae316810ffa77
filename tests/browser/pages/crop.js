import { strings } from '../../../locales';
import { button, centreOf } from './controls';
import { scanPage } from './scan';

const { crop } = strings.scan;

export function cropPage(page) {
  const handle = (name) => page.getByRole('slider', { name: crop.handles[name] });
  return {
    handle,
    magnifier: page.getByTestId('magnifier'),
    /** From Page review. */
    async open(number) {
      await scanPage(page).tile(number).click();
      await button(page, crop.open).click();
      await handle('topLeft').hover();
    },
    /** Calls `whileHeld` with the finger's place before it lifts. */
    async drag(name, [byX, byY], whileHeld) {
      const [x, y] = await centreOf(handle(name));
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + byX, y + byY, { steps: 5 });
      await whileHeld?.([x + byX, y + byY]);
      await page.mouse.up();
    },
    async done() {
      await button(page, crop.done).click();
      await button(page, strings.common.close).click();
    },
  };
}
