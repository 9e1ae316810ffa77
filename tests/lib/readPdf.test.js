import { PDFDocument, popGraphicsState } from 'pdf-lib';
import { readPdf } from '../support/readPdf';

test('the tests’ reader reports a flaw in each file that has it, and in no other', async () => {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  const sound = await pdf.save();
  page.pushOperators(...Array.from({ length: 3 }, popGraphicsState));
  const flawed = await pdf.save();

  const flaw = [expect.stringContaining('underflow')];
  expect([flawed, flawed, sound].map((file) => readPdf(file).warnings.slice(0, 1))).toEqual([flaw, flaw, []]);
});
