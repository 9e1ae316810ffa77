import { useActionsLeft } from '../hooks/usePremium';
import { strings } from '../locales';
import { Text } from './Text';

/** How many of today's free actions remain. Nothing with Premium. */
export function ActionsLeft() {
  const left = useActionsLeft();
  if (left === Infinity) return null;
  return (
    <Text variant="caption" tone="secondary" centered>
      {strings.premium.actionsLeft(left)}
    </Text>
  );
}
