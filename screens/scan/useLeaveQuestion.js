import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { reportError } from '../../jobs/reportError';
import { discardDraft, isUnchanged } from '../../jobs/scan/editDraft';
import { strings } from '../../locales';
import { choose } from '../../stores/overlays';

const { leave } = strings.scan;

const KEEP = { label: leave.keep, detail: leave.keepDetail, icon: 'time-outline' };
const STAY = { label: leave.stay, icon: 'create-outline' };

/**
 * Asks before any way of going back from a draft with something to lose. Gives a function that navigates
 * without asking, unless the user has gone elsewhere meanwhile.
 */
export function useLeaveQuestion(draft, { onLeave }) {
  const navigation = useNavigation();
  const isSettled = useRef(false);
  const label = draft?.documentId ? leave.discardChanges : leave.discard;
  const discard = { label, icon: 'trash-outline', tone: 'error' };

  function decide() {
    if (isSettled.current) return KEEP;
    return isUnchanged(draft) ? discard : choose({ title: leave.title, options: [STAY, KEEP, discard] });
  }

  usePreventRemove(Boolean(draft), async ({ data }) => {
    const answer = await decide();
    if (answer !== KEEP && answer !== discard) return;
    onLeave();
    navigation.dispatch(data.action);
    if (answer === discard) await discardDraft(draft.id).catch(reportError);
  });

  return (navigate) => {
    isSettled.current = true;
    if (navigation.isFocused()) navigate();
  };
}
