// The share of the page that a mark may span, and its largest type size as a share of the shorter side.
const MAX_SPAN = 0.85;
const MAX_SIZE = 0.19;

/**
 * The matrix that takes a line of type to the middle of a page as it is shown, with y upwards.
 * `ink` is the box that the line's ink fills, in ems.
 */
export function placeMark(ink, angle, page) {
  const turn = angle === 'diagonal' ? Math.atan2(page.height, page.width) : 0;
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const [width, height] = [ink.right - ink.left, ink.top - ink.bottom];
  const size = Math.min(
    MAX_SIZE * Math.min(page.width, page.height),
    (MAX_SPAN * page.width) / (width * cos + height * sin),
    (MAX_SPAN * page.height) / (width * sin + height * cos),
  );
  const [a, b] = [size * cos, size * sin];
  const [x, y] = [(ink.left + ink.right) / 2, (ink.bottom + ink.top) / 2];
  return [a, b, -b, a, page.width / 2 - (a * x - b * y), page.height / 2 - (b * x + a * y)];
}
