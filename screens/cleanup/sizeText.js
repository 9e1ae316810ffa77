import { formatSize } from '../../lib/format';
import { totalBytes } from '../../lib/likeness/findGroups';
import { strings } from '../../locales';

/** Their size together, marked as rough if the system would not give one of them. */
export function sizeText(assets) {
  const size = formatSize(totalBytes(assets));
  return assets.some((asset) => asset.isEstimate) ? strings.cleanup.about(size) : size;
}
