import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { reportError } from '../../jobs/reportError';
import { discardDraft } from '../../jobs/scan/editDraft';
import { strings } from '../../locales';
import { choose } from '../../stores/overlays';

const { leave } = strings.scan;

const KEEP = { label: leave.keep, detail: leave.keepDetail, icon: 'time-outline' };
const DISCARD = { label: leave.discard, icon: 'trash-outline', tone: 'error' };
const STAY = { label: leave.stay, icon: 'create-outline' };

/** Asks before any way of going back from a draft. Gives a function that navigates without asking. */
export function useLeaveQuestion(draftId, { onLeave }) {
  const navigation = useNavigation();
  const isSettled = useRef(false);

  usePreventRemove(true, async ({ data }) => {
    const answer = isSettled.current
      ? KEEP
      : await choose({ title: leave.title, options: [STAY, KEEP, DISCARD] });
    if (answer !== KEEP && answer !== DISCARD) return;
    onLeave();
    navigation.dispatch(data.action);
    if (answer === DISCARD) await discardDraft(draftId).catch(reportError);
  });

  return (navigate) => {
    isSettled.current = true;
    navigate();
  };
}
