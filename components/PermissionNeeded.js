import { reportError } from '../jobs/reportError';
import { strings } from '../locales';
import { openSystemSettings } from '../services/systemSettings';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function PermissionNeeded({ children, ...props }) {
  return (
    <EmptyState {...props}>
      <Button label={strings.common.openSettings} onPress={() => openSystemSettings().catch(reportError)} />
      {children}
    </EmptyState>
  );
}
