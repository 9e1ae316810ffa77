import { strings } from '../../locales';
import { inform } from '../../stores/overlays';

const { refused } = strings.scan;

function titleFor(leftOut, damaged) {
  const titles = [refused.title(leftOut), strings.pdfs.partlyDamaged.title(damaged)];
  if (leftOut && damaged) return refused.bothTitles(...titles);
  return titles[leftOut ? 0 : 1];
}

/** Names the files that were left out, and the PDFs that came in `damaged`. Each is `{ name, cause }`. */
export function reportRefusals(refusals, damaged = []) {
  const lines = [...refusals, ...damaged].map(({ name, cause }) => refused.line(name, cause));
  if (lines.length === 0) return;
  inform({ title: titleFor(refusals.length, damaged.length), message: lines.join('\n\n') });
}
