import { useCallback, useRef, useState } from 'react';
import { REPEAT_MS } from '../../config/codes';
import { haptics } from '../../services/haptics';

/**
 * The code that the camera found. It stays until it is dismissed, so that another code drifting
 * into view cannot change a link under the user's thumb.
 */
export function useScannedCode() {
  const [code, setCode] = useState(null);
  const last = useRef({ value: null, seenAt: 0, isShown: false });

  const onCode = useCallback((found) => {
    const now = Date.now();
    const { value, seenAt, isShown } = last.current;
    const isSame = found.value === value;
    if (isShown && isSame) last.current.seenAt = now;
    if (isShown || (isSame && now - seenAt < REPEAT_MS)) return;
    last.current = { value: found.value, seenAt: now, isShown: true };
    haptics.success();
    setCode(found);
  }, []);

  const dismiss = () => {
    last.current.isShown = false;
    setCode(null);
  };

  return { code, onCode, dismiss };
}
