import { formatSize } from '../lib/format';
import { strings } from '../locales';
import { Badge, BadgeRow } from './Badge';

export function DocumentBadges({ document: { pageCount, sizeBytes, watermark, protection }, children }) {
  return (
    <BadgeRow>
      {pageCount > 0 && <Badge tone="primary" label={strings.common.pages(pageCount)} />}
      <Badge tone="success" label={formatSize(sizeBytes)} />
      {!!watermark && <Badge tone="warning" icon="water" label={watermark} />}
      {protection && (
        <Badge tone="warning" icon="lock-closed" label={strings.library.document.protection[protection]} />
      )}
      {children}
    </BadgeRow>
  );
}
