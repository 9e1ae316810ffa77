import { formatSize } from '../lib/format';
import { markTextsOf } from '../lib/watermark/markText';
import { strings } from '../locales';
import { Badge, BadgeRow, Facts } from './Badge';

export function DocumentBadges({ document, children }) {
  const { pageCount, sizeBytes, protection } = document;
  return (
    <BadgeRow>
      <Facts facts={[pageCount > 0 && strings.common.pages(pageCount), formatSize(sizeBytes)]} />
      {markTextsOf(document).map((text) => (
        <Badge key={text} icon="water" label={text} />
      ))}
      {protection && <Badge icon="lock-closed" label={strings.library.document.protection[protection]} />}
      {children}
    </BadgeRow>
  );
}
