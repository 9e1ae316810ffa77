const fs = require('node:fs');
const path = require('node:path');
const { PDFDocument, PageSizes } = require('pdf-lib');
const QRCode = require('qrcode');
const { drawLeasePage } = require('../generate/samples/lease');
const { drawLandscape, drawScreenshot, withGrain } = require('./drawings');

const PAGE_NUMBERS = [1, 2, 3];
const JPEG_QUALITY = 92;
const GRAIN_FOR_5_MB = 23;

const takenOn = (day, second = 0) => ({ takenAt: Date.UTC(2026, 5, day, 12, 0, second) });

const PHOTO = { isVideo: false, isFavorite: false, durationMs: 0, modifiedAt: 1 };
// A poster alone. Cleanup estimates a video's size from these when it cannot have the file.
const LARGE_VIDEO = { isVideo: true, width: 1920, height: 1080, durationMs: 240_000 };

/** Newest first, as a phone lists them. */
const drawPhotos = () => [
  ['Hike.mov', drawLandscape(4), { ...takenOn(9), ...LARGE_VIDEO }],
  ['Screenshot ticket.png', drawScreenshot('Boarding pass', 'Gate B12'), takenOn(8)],
  ['Screenshot payment.png', drawScreenshot('Payment sent', '$48.20'), takenOn(7)],
  ['Valley small.jpg', drawLandscape(2, { pan: 3, width: 800 }), takenOn(5, 6)],
  ['Valley 2.jpg', drawLandscape(2, { pan: 6 }), takenOn(5, 3)],
  ['Valley 1.jpg', drawLandscape(2), takenOn(5)],
  ['Dusk.jpg', drawLandscape(3), takenOn(3)],
  ['Hills copy.jpg', drawLandscape(1), takenOn(2)],
  ['Hills.jpg', drawLandscape(1), takenOn(1)],
];

async function scannedPdf() {
  const pdf = await PDFDocument.create();
  for (const number of PAGE_NUMBERS) {
    const jpeg = withGrain(drawLeasePage(number), GRAIN_FOR_5_MB).encodeSync('jpeg', JPEG_QUALITY);
    const page = pdf.addPage(PageSizes.A4);
    page.drawImage(await pdf.embedJpg(new Uint8Array(jpeg)), page.getSize());
  }
  return pdf.save();
}

/** Writes the samples into a folder that is served at `address`, and gives `{ code, photos }`. */
async function writeSamples(folder, address) {
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(folder, { recursive: true });

  function save(name, bytes) {
    fs.writeFileSync(path.join(folder, name), bytes);
    return { name, path: address + encodeURIComponent(name) };
  }
  const saveDrawing = (name, canvas) =>
    save(name, name.endsWith('.png') ? canvas.encodeSync('png') : canvas.encodeSync('jpeg', JPEG_QUALITY));

  save('Lease.pdf', await scannedPdf());
  return {
    code: save('Code.png', await QRCode.toBuffer('https://example.com/menu', { scale: 8 })),
    photos: drawPhotos().map(([name, canvas, fields]) => ({
      ...saveDrawing(name.replace('.mov', '.jpg'), canvas),
      ...{ ...PHOTO, name, width: canvas.width, height: canvas.height, ...fields },
    })),
  };
}

module.exports = { writeSamples };
