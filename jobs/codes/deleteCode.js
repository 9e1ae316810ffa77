import { strings } from '../../locales';
import { codes } from '../../stores/codes';
import { showToast } from '../../stores/overlays';
import { reportError } from '../reportError';

/** A swipe is easily made by accident, so this offers Undo in place of asking first. */
export async function deleteCode(item) {
  await codes.remove(item.id);
  const { deleted, undo } = strings.codes.history;
  showToast({ title: deleted, action: { label: undo, onPress: () => codes.add(item).catch(reportError) } });
}
