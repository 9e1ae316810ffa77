const { drawing, write } = require('../generate/samples/drawing');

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
    write(pen, title, 100, 80, 800, { color: '#ffffff' });
    write(pen, detail, 130, 80, 1180);
  });

module.exports = { drawLandscape, drawScreenshot, withGrain };
