const { Path2D } = require('@napi-rs/canvas');
const { drawing, write } = require('./drawing');

const [LEFT, WIDTH] = [100, 800];
const BOLD = { face: '700Bold' };
const FAINT = { color: '#55565c' };
const BRAND = { ...BOLD, color: '#1f5c4a' };

const CLAUSES = {
  Rent: [
    'The tenant pays the rent by bank transfer on the first day of each month.',
    'Water and the cleaning of the stairs are included. Electricity is not.',
  ],
  Deposit: [
    'The deposit is held in a separate account for the whole term.',
    'It is returned within thirty days of the end of the tenancy.',
  ],
  Repairs: [
    'The landlord keeps the roof, walls, pipes and heating in good repair.',
    'The tenant reports any fault without delay, and lets workers in by day.',
  ],
  Use: [
    'The flat is a private home. No part of it is sublet, and no wall or floor',
    'is altered, without the written consent of the landlord.',
  ],
  Notice: [
    'After the first year, either party may end this lease with ninety days’',
    'notice, given in writing to the address on the first page.',
  ],
  Keys: [
    'All keys are returned by noon on the last day of the tenancy.',
    'Both parties then go through the inventory and read the meters.',
  ],
};

const PAGES = [
  {
    title: 'Lease agreement',
    table: {
      Property: 'Flat 3, 14 Alder Lane',
      Landlord: 'Alder Lane Lettings',
      Tenant: 'Robin Sample',
      Term: 'Twelve months from 1 March',
      'Monthly rent': '$1,450.00',
    },
  },
  {
    title: 'Inventory',
    table: {
      Kitchen: 'Oven, fridge, table, four chairs',
      'Living room': 'Sofa, bookcase, floor lamp',
      Bedroom: 'Double bed, wardrobe',
      Bathroom: 'Mirror, washing machine',
      Hall: 'Coat rack, smoke alarm',
    },
  },
  {
    title: 'Handover',
    table: {
      'Front door keys': '3',
      'Letterbox keys': '1',
      'Electricity meter': '48,206 kWh',
      'Water meter': '1,173 m³',
      'Deposit received': '$2,900.00',
    },
  },
];

const SIGNATURE =
  'M0 0C14-40 26-92 48-84S30-34 14-38C40-34 44 6 66-8S84-44 72-30 84 4 104-22 126-84 114-60 104 2 128-10' +
  'S146-40 146-22 166-6 176-30C172 0 196-44 204-26S226-4 290-34';

function rule(pen, x, y, length) {
  pen.fillStyle = '#8d8e94';
  pen.fillRect(x, y, length, 1.2);
}

function drawClause(pen, index, top) {
  const [heading, lines] = Object.entries(CLAUSES)[index];
  write(pen, `${index + 1}. ${heading}`, 26, LEFT, top, BOLD);
  if (heading === 'Deposit') {
    pen.fillStyle = '#fbf06a';
    pen.fillRect(LEFT - 6, top + 55, 610, 32);
  }
  lines.forEach((line, at) => write(pen, line, 22, LEFT, top + 44 + 35 * at));
}

function signAndStamp(pen) {
  rule(pen, LEFT, 1200, 340);
  write(pen, 'Tenant’s signature', 18, LEFT, 1230, FAINT);
  pen.translate(LEFT + 20, 1195);
  Object.assign(pen, { strokeStyle: '#1d3fae', lineWidth: 3, lineCap: 'round', lineJoin: 'round' });
  pen.stroke(new Path2D(SIGNATURE));
  pen.translate(520, -55);
  pen.rotate(-0.14);
  Object.assign(pen, { strokeStyle: '#c22f35', lineWidth: 5 });
  pen.strokeRect(0, 0, 232, 80);
  write(pen, 'SAMPLE', 46, 22, 57, { ...BOLD, color: pen.strokeStyle });
}

/** Page 1, 2 or 3 of a made-up lease, flat, on A4 at 200 dpi. */
const drawLeasePage = (number) =>
  drawing(1654, 2339, '#f4f3ef', (pen) => {
    const { title, table } = PAGES[number - 1];
    write(pen, 'ALDER LANE LETTINGS', 22, LEFT, 125, BRAND);
    write(pen, `Page ${number}`, 44, 752, 125, BRAND);
    write(pen, title, 68, LEFT - 3, 255, BOLD);
    Object.entries(table).forEach(([name, value], row) => {
      const y = 355 + 64 * row;
      write(pen, name, 23, LEFT, y, FAINT);
      write(pen, value, 23, 400, y);
      rule(pen, LEFT, y + 23, WIDTH);
    });
    for (const at of [0, 1]) drawClause(pen, 2 * (number - 1) + at, 740 + 160 * at);
    signAndStamp(pen);
  });

module.exports = { drawLeasePage };
