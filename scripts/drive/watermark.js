import fs from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_MARK, MARK_OPACITY } from '../../config/watermark';
import { strings } from '../../locales';
import { goBack } from '../../tests/browser/pages/controls';
import { documentDetailPage } from '../../tests/browser/pages/documentDetail';
import { homePage } from '../../tests/browser/pages/home';
import { importPage } from '../../tests/browser/pages/importing';
import { subscribeToPremium } from '../../tests/browser/pages/paywall';
import { watermarkPage } from '../../tests/browser/pages/watermark';
import { withApp } from '../../tests/browser/support/openApp';

export const usage = '--out DIR --text TEXT [--opacity 30] [--angle diagonal|horizontal] PDF...';

export const options = {
  text: { type: 'string' },
  opacity: { type: 'string', default: String(DEFAULT_MARK.opacity) },
  angle: { type: 'string', default: DEFAULT_MARK.angle },
};

function markFrom({ text, opacity, angle }) {
  const { min, max } = MARK_OPACITY;
  const percent = Number(opacity);
  if (text === undefined) throw new Error('--text is missing.');
  if (!Number.isInteger(percent) || percent < min || percent > max) {
    throw new Error(`--opacity is a whole number from ${min} to ${max}.`);
  }
  if (!strings.watermark.angles[angle]) throw new Error('--angle is diagonal or horizontal.');
  return { text, opacity: percent, angle };
}

/** Gives `{ message, ms }`, and the shared file's `bytes` unless the app refused. */
async function markOne(page, file, mark) {
  const notImported = await importPage(page).importFiles([file]);
  if (notImported) return { message: notImported, ms: 0 };
  await homePage(page).documents.first().click();
  const sheet = watermarkPage(page);
  const refusal = (await documentDetailPage(page).unlock()) ?? (await sheet.open());
  if (!refusal) await sheet.fill(mark);
  const start = performance.now();
  const message = refusal ?? (await sheet.apply());
  const ms = Math.round(performance.now() - start);
  const shared = message ? {} : await documentDetailPage(page).share();
  await goBack(page);
  return { message, ms, bytes: shared.bytes };
}

export async function run({ values, files, out, report }) {
  const mark = markFrom(values);
  await withApp({}, async ({ page }) => {
    await subscribeToPremium(page);
    for (const file of files) {
      const { name } = path.parse(file);
      const { message, ms, bytes } = await markOne(page, file, mark);
      if (bytes) await fs.writeFile(path.join(out, `${name}.after.pdf`), bytes);
      report({ name, outcome: bytes ? 'saved' : 'refused', message, ms });
    }
  });
}
