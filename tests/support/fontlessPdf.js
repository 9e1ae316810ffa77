import { PDFDocument, PDFName, PDFString } from 'pdf-lib';

export const FONTLESS_PAGE = { width: 400, height: 60, margin: 10, fontSize: 30 };

const hex = (number, digits) => number.toString(16).toUpperCase().padStart(digits, '0');
const FIRST_CODE = 65;

function simpleFont({ font, text, width }) {
  const names = [...text].map((character) => `uni${hex(character.charCodeAt(0), 4)}`);
  const widths = width && {
    FirstChar: FIRST_CODE,
    LastChar: FIRST_CODE + names.length - 1,
    Widths: names.map(() => width),
  };
  return {
    entries: {
      Subtype: 'Type1',
      BaseFont: font,
      Encoding: { Differences: [FIRST_CODE, ...names] },
      ...widths,
    },
    codes: names.map((_, index) => hex(FIRST_CODE + index, 2)),
  };
}

function compositeFont({ font, text, encoding }) {
  const Ordering = PDFString.of(encoding === 'Identity-H' ? 'Identity' : 'GB1');
  const descendant = {
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: font,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering, Supplement: 0 },
    FontDescriptor: { FontName: font, Flags: 6 },
  };
  return {
    entries: { Subtype: 'Type0', BaseFont: font, Encoding: encoding, DescendantFonts: [descendant] },
    codes: [...text].map((character) => hex(character.charCodeAt(0), 4)),
  };
}

/**
 * A PDF that names its fonts and embeds none, with a page for each `{ font, text }`. `width` is that of
 * every letter, `encoding` names a CMap, and `isInvisible` makes it a scan's text layer.
 */
export async function fontlessPdf(lines) {
  const { width, height, margin, fontSize } = FONTLESS_PAGE;
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  for (const line of lines) {
    const { entries, codes } = (line.encoding ? compositeFont : simpleFont)(line);
    const { node } = pdf.addPage([width, height]);
    node.setFontDictionary(PDFName.of('F'), context.register(context.obj({ Type: 'Font', ...entries })));
    const content = `BT /F ${fontSize} Tf ${line.isInvisible ? 3 : 0} Tr ${margin} 20 Td <${codes.join('')}> Tj ET`;
    node.addContentStream(context.register(context.stream(content)));
  }
  return pdf.save();
}
