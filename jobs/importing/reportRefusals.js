import { strings } from '../../locales';
import { inform } from '../../stores/overlays';

const { refused } = strings.scan;

export function reportRefusals(refusals) {
  if (refusals.length === 0) return;
  const message = refusals.map(({ name, cause }) => refused.line(name, cause)).join('\n\n');
  inform({ title: refused.title(refusals.length), message });
}
