import { MARK_OPACITY } from '../../../config/watermark';
import { strings } from '../../../locales';
import { answerDialog, button } from './controls';
import { documentDetailPage } from './documentDetail';
import { LONG_JOB } from './scan';

const { common, watermark } = strings;

// The width of the slider's thumb, whose centre stops short of each end.
const THUMB = 20;

export function watermarkPage(page) {
  const sheet = page.getByRole('dialog', { name: watermark.title });
  const applyButton = button(sheet, watermark.apply);
  const slider = sheet.getByRole('slider', { name: watermark.opacity });
  const select = (name) => sheet.getByRole('radio', { name, exact: true }).click();

  async function setOpacity(opacity) {
    const { min, max } = MARK_OPACITY;
    const { width, height } = await slider.boundingBox();
    const x = THUMB / 2 + ((opacity - min) / (max - min)) * (width - THUMB);
    await slider.click({ position: { x, y: height / 2 } });
    await sheet.getByText(watermark.percent(opacity)).waitFor();
  }

  return {
    sheet,
    preview: sheet.getByRole('img', { name: watermark.preview }),
    /** From Document detail. Gives the reason why this Document cannot be marked, or null. */
    async open() {
      await documentDetailPage(page).openWatermark();
      await applyButton.or(button(sheet, common.ok)).waitFor();
      if (await applyButton.isVisible()) return null;
      const reason = await sheet.getByText(/\.$/).innerText();
      await answerDialog(page, common.ok);
      return reason;
    },
    async fill({ text, opacity, angle, color }) {
      if (text !== undefined) await sheet.getByRole('textbox', { name: watermark.text }).fill(text);
      if (opacity) await setOpacity(opacity);
      if (angle) await select(watermark.angles[angle]);
      if (color) await select(watermark.colors[color] ?? color);
    },
    /** Gives the reason why nothing was saved, or null. */
    async apply() {
      const saved = page.getByRole('status').filter({ hasText: /^Watermark/ });
      const problem = page.getByRole('alert');
      if (await applyButton.isEnabled()) await applyButton.click();
      await saved.or(problem).waitFor(LONG_JOB);
      const reason = (await saved.isVisible()) ? null : await problem.innerText();
      if (reason) await button(sheet, common.close).click();
      if (await button(page, common.dismiss).isVisible()) await button(page, common.dismiss).click();
      return reason;
    },
  };
}
