import { Progress } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';
import { strings } from '../../locales';

const { importing } = strings.scan;

export const ImportProgress = ({ progress, onCancel }) => (
  <Sheet title={importing.title} dismissible={false} onClose={onCancel}>
    <Progress
      label={importing.progress(progress.done, progress.total)}
      progress={progress}
      onCancel={onCancel}
    />
  </Sheet>
);
