const { GlobalFonts, createCanvas } = require('@napi-rs/canvas');

for (const face of ['400Regular', '700Bold']) {
  GlobalFonts.registerFromPath(require.resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`), face);
}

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

function write(pen, text, size, x, y, { color = '#1b1b1f', face = '400Regular' } = {}) {
  Object.assign(pen, { font: `${size}px "${face}"`, fillStyle: color });
  pen.fillText(text, x, y);
}

module.exports = { drawing, write };
