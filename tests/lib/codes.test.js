import fc from 'fast-check';
import { kindOf, linkIn } from '../../lib/codes/content';
import { fieldsOf } from '../../lib/codes/fields';
import { correctionLevel, moduleCount, qrSymbol, textProblem } from '../../lib/codes/qrSymbol';
import { readScan } from '../../lib/codes/readScan';

describe('camera events', () => {
  test.each([
    [{ type: 'org.iso.PDF417', data: 'a' }, 'a', 'pdf417'],
    [{ type: 'org.iso.Code39', data: 'A1' }, 'A1', 'code39'],
    [{ type: 'ean13', data: '036000291452' }, '036000291452', 'upc_a'],
    [{ type: 'ean13', data: '0036000291452' }, '036000291452', 'upc_a'],
    [{ type: 'upc_a', data: '0036000291452' }, '036000291452', 'upc_a'],
    [{ type: 'upc_a', data: '036000291452', raw: '036000291452' }, '036000291452', 'upc_a'],
    [{ type: 'ean13', data: '4006381333931' }, '4006381333931', 'ean13'],
    [{ type: 'qr', data: 'Home secret', raw: 'WIFI:S:Home;P:secret;;' }, 'WIFI:S:Home;P:secret;;', 'qr'],
    [{ type: 'qr', data: 'shown', raw: 'null' }, 'shown', 'qr'],
    [{ type: 'qr', data: 'null' }, 'null', 'qr'],
  ])('%j is read as %s (%s)', (event, value, format) => {
    expect(readScan(event)).toEqual({ value, format });
  });

  test.each([
    { type: 'qr', data: 'null', raw: 'null' },
    { type: 'qr', data: '' },
    { type: 'aztec', data: 'a' },
  ])('%j is ignored', (event) => {
    expect(readScan(event)).toBeNull();
  });
});

describe('content', () => {
  test.each([
    ['https://example.com/a?b=c#d', 'https://example.com/a?b=c#d'],
    ['HTTPS://EXAMPLE.COM/A', 'https://EXAMPLE.COM/A'],
    [' http://example.com\r\n', 'http://example.com'],
    ['https://пример.рф/путь', 'https://пример.рф/путь'],
  ])('%j opens %s', (value, link) => {
    expect(linkIn(value)).toBe(link);
    expect(kindOf({ value, format: 'qr' })).toBe('url');
  });

  test.each([
    'javascript:alert(1)//https://example.com',
    'intent://scan/#Intent;scheme=https;end',
    'file:///sdcard/notes.txt',
    'httpsx://example.com',
    'https://',
    'https:///path',
    'example.com',
    'https://example.com and more',
    'https://example.com\nhttps://example.org',
    'https://example.com/\u202efdp.exe',
  ])('%j opens nothing', (value) => {
    expect(linkIn(value)).toBeNull();
    expect(kindOf({ value, format: 'qr' })).not.toBe('url');
  });

  test.each([
    ['wifi:S:Home;T:WPA;P:secret;;', 'qr', 'wifi'],
    ['BEGIN:VCARD\nFN:Ada\nEND:VCARD', 'qr', 'contact'],
    ['MECARD:N:Ada;;', 'qr', 'contact'],
    ['mailto:ada@example.com', 'qr', 'other'],
    ['4006381333931', 'ean13', 'other'],
    ['Note: flat 4', 'qr', 'text'],
    ['SN-0042', 'code128', 'text'],
  ])('%j (%s) is %s', (value, format, kind) => {
    expect(kindOf({ value, format })).toBe(kind);
  });
});

test.each([
  ['WIFI:T:WPA;P:a\\;b\\\\n\\:c ;S:Café\\, 2;;', ['network Café, 2', 'password a;b\\n:c ', 'security WPA']],
  ['wifi:s:"CAFE";T:nopass;P:;;', ['network CAFE']],
  ['WIFI:S:Home;P:back\\slash;;', ['network Home', 'password back\\slash']],
  ['WIFI:nonsense', []],
  [
    'MECARD:TEL:1;N:Byron,Ada;TEL:2;URL:https://a.example;;',
    ['name Ada Byron', 'phone 1', 'phone 2', 'website https://a.example'],
  ],
  ['BIZCARD:N:Ada;X:Byron;C:Mill;B:12;;', ['name Ada Byron', 'company Mill', 'phone 12']],
  [
    'BEGIN:VCARD\r\nN:Byron;Ada;;Dr;\r\nitem1.TEL;VALUE=uri:tel:+44 1\r\nADR;TYPE=work:;;1 Mill\r\n  Lane;Leeds;;;\r\nNOTE:a\\nb\\, c\r\nEND:VCARD',
    ['name Dr Ada Byron', 'phone +44 1', 'address 1 Mill Lane, Leeds', 'note a\nb, c'],
  ],
  ['BEGIN:VCARD\nN:B;Z\nFN;ENCODING=QUOTED-PRINTABLE:Zo=C3=\n=A9 100%\nEND:VCARD', ['name Zoé 100%']],
  ['BEGIN:VCARD\nFN;ENCODING=QUOTED-PRINTABLE:Zo=E9\nEND:VCARD', ['name Zo\ufffd']],
  ['Note: S:Home;', []],
])('%j has the fields %j', (value, fields) => {
  expect(fieldsOf({ value }).map(({ name, text }) => `${name} ${text}`)).toEqual(fields);
});

describe('making a QR code', () => {
  test.each([
    ['blank text', ' \n', 'empty'],
    ['1,000 letters', 'a'.repeat(1000), null],
    ['1,001 letters', 'a'.repeat(1001), 'tooLong'],
    ['738 emoji, 2,952 bytes', '😀'.repeat(738), null],
    ['738 emoji and a letter', '😀'.repeat(738) + 'a', 'overCapacity'],
    ['half an emoji', 'a\ud83d', 'broken'],
  ])('%s', (_, text, problem) => {
    expect(textProblem(text)).toBe(problem);
  });

  test('error correction drops a level only when the text needs the room', () => {
    expect(correctionLevel('漢'.repeat(776) + 'ab')).toBe('M');
    expect(correctionLevel('漢'.repeat(777))).toBe('L');
  });

  test('any mix of characters that fills a level can be drawn, inside its quiet zone', () => {
    const piece = fc.constantFrom('漢', '😀', '😀😀', 'я', '1234', 'ABCDEF', 'a', '\n');
    const pattern = fc.array(piece, { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(pattern, fc.constantFrom(2330, 2952), (pieces, capacity) => {
        const unit = `${pieces.join('')}${'😀'.repeat(20)}`;
        const whole = unit.repeat(Math.floor(capacity / Buffer.byteLength(unit)));
        const text = whole + 'a'.repeat(capacity - Buffer.byteLength(whole));
        fc.pre(textProblem(text) === null);

        const { side, bars } = qrSymbol(text);
        expect(side).toBe(moduleCount(text) + 8);
        expect(Math.min(...bars.map(({ x, y }) => Math.min(x, y)))).toBe(4);
        expect(Math.max(...bars.map(({ x, y, width }) => Math.max(x + width, y + 1)))).toBe(side - 4);
      }),
      { seed: 6, numRuns: 10 },
    );
  });
});
