const SAMPLES = 20_000;
// Neighbours share their noise, more so in an enlarged picture.
const PIXELS_APART = 3;
// This share of the differences between two samples of normal noise is below half its deviation. Print
// makes only large differences, so it hardly counts.
const SHARE_BELOW_HALF = 0.276;

/** The standard deviation of a picture's noise. */
export function grainOf({ data, width, height, channels }) {
  const counts = new Int32Array(256);
  const spacing = Math.ceil(Math.sqrt((width * height) / SAMPLES));
  let wanted = 0;
  for (let y = 0; y < height; y += spacing) {
    for (let x = PIXELS_APART; x < width; x += spacing, wanted += SHARE_BELOW_HALF) {
      const at = (y * width + x) * channels;
      counts[Math.abs(data[at] - data[at - PIXELS_APART * channels])]++;
    }
  }
  let difference = 0;
  while (wanted > counts[difference]) wanted -= counts[difference++];
  const [from, to] = [Math.max(0, difference - 0.5), difference + 0.5];
  return 2 * (from + ((to - from) * wanted) / Math.max(1, counts[difference]));
}
