import { formatSize } from '../lib/format';
import { markTextsOf } from '../lib/watermark/markText';
import { strings } from '../locales';
import { Badge, BadgeRow } from './Badge';

export function DocumentBadges({ document, children }) {
  const { pageCount, sizeBytes, protection } = document;
  return (
    <BadgeRow>
      {pageCount > 0 && <Badge tone="primary" label={strings.common.pages(pageCount)} />}
      <Badge tone="success" label={formatSize(sizeBytes)} />
      {markTextsOf(document).map((text) => (
        <Badge key={text} tone="warning" icon="water" label={text} />
      ))}
      {protection && (
        <Badge tone="warning" icon="lock-closed" label={strings.library.document.protection[protection]} />
      )}
      {children}
    </BadgeRow>
  );
}
