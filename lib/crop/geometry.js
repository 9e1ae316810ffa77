// A point is `[x, y]`, with y running down. Corners are four points, clockwise.

export const minus = ([x, y], [fromX, fromY]) => [x - fromX, y - fromY];

export const moved = ([x, y], [byX, byY], times = 1) => [x + byX * times, y + byY * times];

export const dot = (a, b) => a[0] * b[0] + a[1] * b[1];

export const cross = (a, b) => a[0] * b[1] - a[1] * b[0];

/** The line from one point to another. `along` and `inward`, which is to its right, are one long. */
export function lineThrough(from, to) {
  const [x, y] = minus(to, from);
  const length = Math.hypot(x, y);
  return { from, to, length, along: [x / length, y / length], inward: [-y / length, x / length] };
}

export const middleOf = ({ from, along, length }) => moved(from, along, length / 2);

/** How far a point is to the right of a line. */
export const depthOf = (point, { from, inward }) =>
  (point[0] - from[0]) * inward[0] + (point[1] - from[1]) * inward[1];

/** How far along `line` the other one crosses it. */
export const crossingOn = (line, other) =>
  cross(minus(other.from, line.from), other.along) / cross(line.along, other.along);

export const meetingOf = (line, other) => moved(line.from, line.along, crossingOn(line, other));

/** Top, right, bottom and left. */
export const edgesOf = (corners) => corners.map((corner, at) => lineThrough(corner, corners[(at + 1) % 4]));

export const cornersOf = (edges) => edges.map((edge, at) => meetingOf(edge, edges[(at + 3) % 4]));

export const areaOf = ([a, b, c, d]) => cross(minus(c, a), minus(d, b)) / 2;

export const inPixels = (crop, { width, height }) => crop.map(([x, y]) => [x * width, y * height]);

export const inFractions = (corners, { width, height }) => corners.map(([x, y]) => [x / width, y / height]);

/**
 * The perspective that takes a unit square to these corners. Its point (u, v) goes to (x / w, y / w), where
 * `[x, y, w]` is `origin` + u × `across` + v × `down`.
 */
export function homographyOf([a, b, c, d]) {
  const [right, bottom] = [minus(b, c), minus(d, c)];
  const skew = minus(minus(a, b), bottom);
  const g = cross(skew, bottom) / cross(right, bottom);
  const h = cross(right, skew) / cross(right, bottom);
  return {
    origin: [...a, 1],
    across: [...moved(minus(b, a), b, g), g],
    down: [...moved(minus(d, a), d, h), h],
  };
}
