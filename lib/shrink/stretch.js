// Only sizes matter here, so a matrix is the first four of a PDF's six numbers. A stretch is the length in
// points of one unit across and of one unit up.

export const UNCHANGED = [1, 0, 0, 1];

export const multiply = ([a, b, c, d], [e, f, g, h]) => [
  a * e + b * g,
  a * f + b * h,
  c * e + d * g,
  c * f + d * h,
];

export const stretchUnder = ([a, b, c, d], [across, up]) => [
  Math.hypot(a * across, b * up),
  Math.hypot(c * across, d * up),
];

export const largest = (stretch, other = stretch) =>
  stretch.map((length, axis) => Math.max(length, other[axis]));
