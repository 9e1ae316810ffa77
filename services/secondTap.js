const WITHIN_MS = 400;
const WITHIN_POINTS = 30;

/**
 * Whether two touches make a double tap. It goes by their own clock, since the first may keep JavaScript
 * busy for longer than that. TalkBack's press has no place, and is never one.
 */
export const isSecondTap = (tap, before) =>
  tap.timestamp - before.timestamp < WITHIN_MS &&
  Math.hypot(tap.pageX - before.pageX, tap.pageY - before.pageY) < WITHIN_POINTS;
