import { reportError } from '../jobs/reportError';
import { strings } from '../locales';
import { openSystemSettings } from '../services/systemSettings';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function PermissionNeeded({ onRetry, ...props }) {
  return (
    <EmptyState {...props}>
      <Button label={strings.common.openSettings} onPress={() => openSystemSettings().catch(reportError)} />
      {onRetry && <Button kind="tinted" label={strings.common.tryAgain} onPress={onRetry} />}
    </EmptyState>
  );
}
