import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { formatDate } from '../../lib/format';
import { strings } from '../../locales';
import { settings } from '../../stores/settings';

const text = strings.backup;

export function BackupSection({ onBackUp, onRestore }) {
  const backedUpAt = settings.useStore((state) => state.backedUpAt);
  return (
    <Card title={text.title}>
      <Row
        label={text.backUp}
        detail={backedUpAt ? text.last(formatDate(backedUpAt)) : text.never}
        opens
        onPress={onBackUp}
      />
      <Row label={text.restore} detail={text.restoreDetail} opens onPress={onRestore} />
    </Card>
  );
}
