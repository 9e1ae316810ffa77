import { Cancelled, describeError } from '../lib/errors';
import { haptics } from '../services/haptics';
import { showToast } from '../stores/overlays';

/** Tells the user why something failed. Their own Cancel is not news. */
export function reportError(error) {
  if (error instanceof Cancelled) return;
  haptics.error();
  showToast({ tone: 'error', title: describeError(error) });
}
