import fs from 'node:fs/promises';
import path from 'node:path';
import { documentDetailPage } from '../../tests/browser/pages/documentDetail';
import { editPagesPage } from '../../tests/browser/pages/editPages';
import { homePage } from '../../tests/browser/pages/home';
import { importPage } from '../../tests/browser/pages/importing';
import { scanPage, takeRefusals } from '../../tests/browser/pages/scan';
import { withApp } from '../../tests/browser/support/openApp';

export const usage = '--out DIR [--delete N] [--rotate N] [--first N] [--append FILE] FILE...';

const repeatable = { type: 'string', multiple: true, default: [] };
export const options = { delete: repeatable, rotate: repeatable, first: repeatable, append: repeatable };

const isPdf = (file) => /\.pdf$/i.test(file);

function pageNumber(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`${text} is no page number. Pages count from 1.`);
  return Number(text);
}

/** Opens the files as one Document, or gives why not. */
async function addDocument(page, files) {
  if (isPdf(files[0])) {
    return (await importPage(page).importFiles(files)) ?? homePage(page).documents.first().click();
  }
  await scanPage(page).scan(files);
  return (await takeRefusals(page)) ?? scanPage(page).save();
}

async function applyEdits(editor, { rotate, first, remove, append }) {
  // The original page numbers, in the order in which they stand.
  const order = Array.from({ length: Math.max(0, ...first, ...remove) }, (_, index) => index + 1);
  const take = (number) => order.splice(order.indexOf(number), 1);
  for (const number of rotate) await editor.rotate(number);
  for (const number of first) {
    if (order[0] !== number) await editor.move(order.indexOf(number) + 1, 1);
    order.unshift(...take(number));
  }
  const notAdded = append.length > 0 ? await editor.addFiles(append) : null;
  if (notAdded) return notAdded;
  for (const number of new Set(remove)) {
    const message = await editor.remove(order.indexOf(number) + 1);
    if (message) return message;
    take(number);
  }
  return null;
}

/** Gives `{ message, ms }`, where `ms` runs from the tap on Save until the Document is on screen. */
async function editOne(page, files, edits, stem) {
  const share = async (suffix) =>
    fs.writeFile(`${stem}.${suffix}.pdf`, (await documentDetailPage(page).share()).bytes);
  const notAdded = await addDocument(page, files);
  if (notAdded) return { message: notAdded, ms: 0 };
  await share('before');
  const editor = editPagesPage(page);
  const missing = async () => {
    const last = Math.max(...edits.rotate, ...edits.first, ...edits.remove);
    return last > (await editor.pageCount()) ? `There is no page ${last}.` : null;
  };
  const message = (await editor.open()) ?? (await missing()) ?? (await applyEdits(editor, edits));
  const outcome = message ? { message, ms: 0 } : await editor.save();
  if (!outcome.message) await share('after');
  return outcome;
}

export async function run({ values, files, out, report, fromCaller }) {
  if (files.length === 0) throw new Error('Name at least one file.');
  const [remove, rotate, first] = [values.delete, values.rotate, values.first].map((list) =>
    list.map(pageNumber),
  );
  const edits = { remove, rotate, first, append: values.append.map(fromCaller) };
  const images = files.filter((file) => !isPdf(file));
  const inputs = files.filter(isPdf).map((file) => [path.parse(file).name, [file]]);
  if (images.length > 0) inputs.push(['scan', images]);
  await withApp({}, async ({ page, origin }) => {
    for (const [name, input] of inputs) {
      const { message, ms } = await editOne(page, input, edits, path.join(out, name));
      report({ name, outcome: message ? 'refused' : 'saved', message, ms });
      await page.goto(origin);
    }
  });
}
