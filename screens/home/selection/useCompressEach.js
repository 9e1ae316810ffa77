import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { ProgressSheet } from '../../../components/ProgressSheet';
import { useFreeLimit } from '../../../hooks/useFreeLimit';
import { useJob } from '../../../hooks/useJob';
import { compressEach, lossesOfReplacing } from '../../../jobs/documents/compressEach';
import { strings } from '../../../locales';
import { confirm } from '../../../stores/overlays';
import { CompressChoice } from './CompressChoice';
import { CompressReport } from './CompressReport';

const text = strings.selection;

function confirmReplacing(chosen) {
  const { replaceMessage, replaceConfirm } = strings.compression.result;
  const { count, losses } = lossesOfReplacing(chosen);
  return confirm({
    title: text.compress.replaceTitle(count),
    message: replaceMessage(losses),
    confirmLabel: replaceConfirm,
    destructive: true,
  });
}

/**
 * `open(chosen)` leads from the choice of a level to a line for each file, all in `overlay`. The state is
 * kept here since a tab's overlay goes while the Paywall is in front.
 */
export function useCompressEach(onStarted) {
  const [{ chosen, choice, lines }, setState] = useState({});
  const job = useJob();
  const withinFreeLimit = useFreeLimit();
  const navigation = useNavigation();
  const close = () => setState({});

  async function compress(wanted, picked, earlier = []) {
    close();
    const made = await job.run((options) => compressEach(wanted, picked, options));
    if (!made) return;
    const all = [...earlier, ...made];
    setState({ choice: picked, lines: all });
    if (navigation.isFocused() && made.some(({ outcome }) => outcome === 'limit')) compressRest(all, picked);
  }

  function compressRest(all, picked) {
    const rest = all.filter(({ isLeft }) => isLeft).map(({ document }) => document);
    const earlier = all.filter(({ isLeft }) => !isLeft);
    withinFreeLimit(() => compress(rest, picked, earlier));
  }

  async function start(picked) {
    if (picked.replaces && !(await confirmReplacing(chosen))) return;
    onStarted();
    await compress(chosen, picked);
  }

  function overlay() {
    if (job.progress) return <ProgressSheet title={text.compress.title} describe={text.progress} job={job} />;
    if (lines)
      return <CompressReport lines={lines} onGoOn={() => compressRest(lines, choice)} onClose={close} />;
    return chosen && <CompressChoice chosen={chosen} onStart={start} onClose={close} />;
  }

  return { open: (wanted) => withinFreeLimit(() => setState({ chosen: wanted })), overlay: overlay() };
}
