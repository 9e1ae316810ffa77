import { strings } from '../../../locales';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** The topmost dialog or sheet: those beneath it are hidden from screen readers. */
export const dialog = (page) => page.getByRole('dialog').last();

export async function answerDialog(page, answer) {
  await button(dialog(page), answer).click();
}

export async function fillDialog(page, text, answer = strings.common.save) {
  await dialog(page).getByRole('textbox').fill(text);
  await answerDialog(page, answer);
}

export const goBack = (page) => button(page, strings.common.back).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** The second click of a double click, landing on `control`. */
export async function secondClick(page, control) {
  await control.hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}
