const TOP_LINES = 10;
const LONGEST = 60;
// How much larger than the page's usual type a line has to be to stand out.
const STANDS_OUT = 1.15;

const textOfLine = (line) => line.map(([text]) => text).join(' ');
const heightOf = (line) => Math.min(...line.map((word) => word[4]));

function couldBeName(line) {
  const text = textOfLine(line);
  const letters = text.match(/\p{L}/gu)?.length ?? 0;
  return (
    text.length <= LONGEST && letters >= Math.max(4, text.length / 2) && /^[\p{Lu}\p{N}].*[^,;-]$/u.test(text)
  );
}

/** The largest line at the top of a page's words, or else the first; null where that is no name. */
export function headingOf(words) {
  const lines = words?.lines ?? [];
  const usual = lines.map(heightOf).sort((a, b) => a - b)[(lines.length - 1) >> 1];
  const [heading] = lines
    .slice(0, TOP_LINES)
    .filter((line, index) => couldBeName(line) && (index === 0 || heightOf(line) >= STANDS_OUT * usual))
    .sort((a, b) => heightOf(b) - heightOf(a));
  return heading ? textOfLine(heading) : null;
}
