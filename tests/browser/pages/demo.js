import { button } from './controls';
import { receiveShare } from './system';

export function demoPage(page) {
  const controls = page.getByRole('dialog', { name: 'Demo controls' });
  const open = () => button(page, 'Demo controls').click();

  async function inControls(work) {
    await open();
    const result = await work();
    await button(controls, 'Done').click();
    return result;
  }

  return {
    inControls,
    choose: (name, label) => inControls(() => controls.getByLabel(name).selectOption({ label })),
    downloadScan: () => inControls(() => receiveShare(page, () => controls.getByRole('link').click())),
    /** The text under each heading of "What is stored" that matches. */
    stored: (heading) =>
      inControls(async () => {
        await controls.getByText(/^Files/).waitFor();
        return controls.locator('details').filter({ hasText: heading }).locator('pre').allTextContents();
      }),
    async startAfresh() {
      await open();
      page.once('dialog', (question) => question.accept());
      await Promise.all([page.waitForEvent('load'), button(controls, 'Start afresh').click()]);
    },
  };
}
