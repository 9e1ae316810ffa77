import { useEffect, useEffectEvent } from 'react';
import { interceptBack } from '../services/backButton';

/** While the component is mounted, Android's Back and a browser's Escape call `handler`. */
export function useBackButton(handler) {
  const onBack = useEffectEvent(handler);
  useEffect(() => interceptBack(() => onBack()), []);
}
