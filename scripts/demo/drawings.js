const { GlobalFonts, createCanvas } = require('@napi-rs/canvas');

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  'Inter',
);

const CLAUSES = [
  'The tenant pays the rent on the first day of each month.',
  'The landlord keeps the roof, walls and heating in repair.',
  'A deposit of two months’ rent is held for the whole term.',
  'Either party may end this lease with ninety days’ notice.',
  'All keys are returned on the last day of the tenancy.',
];

/** `paint` works in units of a thousandth of the width. */
function drawing(width, height, background, paint) {
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = background;
  pen.fillRect(0, 0, width, height);
  pen.scale(width / 1000, width / 1000);
  paint(pen);
  return canvas;
}

function write(pen, text, size, x, y, color = '#1b1b1f') {
  Object.assign(pen, { font: `${size}px Inter`, fillStyle: color });
  pen.fillText(text, x, y);
}

/** A camera's noise, which makes a JPEG as large as a real one. */
function withGrain(canvas, strength) {
  const pen = canvas.getContext('2d');
  const image = pen.getImageData(0, 0, canvas.width, canvas.height);
  const { data } = image;
  for (let at = 0, random = 1; at < data.length; at += 4) {
    random = (Math.imul(random, 1664525) + 1013904223) | 0;
    const noise = (random / 2 ** 31) * strength;
    for (let channel = at; channel < at + 3; channel++) data[channel] += noise;
  }
  pen.putImageData(image, 0, 0);
  return canvas;
}

const drawPage = (number) =>
  drawing(1654, 2339, '#efede8', (pen) => {
    write(pen, 'Sample lease', 34, 90, 130);
    write(pen, `Page ${number}`, 150, 84, 300, `hsl(${120 * number}, 70%, 32%)`);
    for (let line = 0; line < 16; line++) {
      write(pen, `${number}.${line + 1}`, 26, 90, 430 + 56 * line);
      write(pen, CLAUSES[(number + line) % CLAUSES.length], 26, 170, 430 + 56 * line);
    }
  });

/** Hills under a sun, which `scene` decides. `pan` moves the camera sideways, as between two shots. */
const drawLandscape = (scene, { pan = 0, width = 1600 } = {}) =>
  drawing(width, 0.75 * width, `hsl(${170 + 55 * scene}, 60%, 78%)`, (pen) => {
    pen.translate(pan, 0);
    pen.fillStyle = '#fff6d0';
    pen.arc(150 + ((310 * scene) % 700), 150, 70, 0, 2 * Math.PI);
    pen.fill();
    for (const ridge of [0, 1, 2]) {
      pen.beginPath();
      pen.moveTo(-50, 750);
      for (let x = -50; x <= 1050; x += 10) {
        pen.lineTo(x, 330 + 130 * ridge + 80 * Math.sin(x / (90 + 25 * scene) + 2 * ridge + scene));
      }
      pen.lineTo(1050, 750);
      pen.fillStyle = `hsl(${60 + 55 * scene}, 35%, ${52 - 15 * ridge}%)`;
      pen.fill();
    }
  });

const drawScreenshot = (title, detail) =>
  drawing(780, 1688, '#ffffff', (pen) => {
    pen.fillStyle = '#24408e';
    pen.fillRect(0, 0, 1000, 900);
    write(pen, title, 100, 80, 800, '#ffffff');
    write(pen, detail, 130, 80, 1180);
  });

module.exports = { drawLandscape, drawPage, drawScreenshot, withGrain };
