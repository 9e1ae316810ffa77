import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, BadgeRow } from '../../components/Badge';
import { ActionButton, ActionRow } from '../../components/Button';
import { Modal } from '../../components/Modal';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useJob } from '../../hooks/useJob';
import { discardResult } from '../../jobs/compression/compressDocument';
import { keepCopy, replaceOriginal } from '../../jobs/compression/keepResult';
import { percentSaved } from '../../lib/compression/levels';
import { lossesOf } from '../../lib/compression/losses';
import { formatSize } from '../../lib/format';
import { editRulesOf } from '../../lib/protection';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { confirm, showToast } from '../../stores/overlays';
import { PageComparison } from './PageComparison';

const { common } = strings;
const text = strings.compression.result;

const confirmReplacing = (result) =>
  confirm({
    title: text.replaceTitle,
    message: text.replaceMessage(lossesOf(result)),
    confirmLabel: text.replaceConfirm,
    destructive: true,
  });

/** Takes the whole screen, since judging a page needs the room. `onBack` returns to the levels. */
export function CompressResult({ result, onBack, onDone }) {
  const job = useJob();
  const { original, compressed, changedPages } = result;
  const [before, after] = [original, compressed].map(({ sizeBytes }) => formatSize(sizeBytes));
  const saved = strings.compression.saved(percentSaved(original.sizeBytes, compressed.sizeBytes));
  const back = () => !job.busy && onBack();
  useEffect(() => () => void discardResult(result), [result]);

  function finish(title) {
    haptics.success();
    showToast({ title, detail: text.sizes(before, after) });
    onDone();
  }
  const keep = () =>
    job.run(async () => {
      const { id } = await keepCopy(result);
      finish(text.kept);
      router.replace(`/document/${id}`);
    });
  const replace = () =>
    job.run(async () => {
      if (!(await confirmReplacing(result))) return;
      await replaceOriginal(result);
      finish(text.replaced);
    });

  const footer = (
    <ActionRow>
      <ActionButton
        icon="trash-outline"
        tone="text"
        label={common.discard}
        disabled={job.busy}
        onPress={onDone}
      />
      {!editRulesOf(original, 'compress').copyOnly && (
        <ActionButton
          icon="swap-horizontal"
          tone="warning"
          label={text.replace}
          disabled={job.busy}
          onPress={replace}
        />
      )}
      <ActionButton
        kind="filled"
        icon="copy-outline"
        label={text.keepCopy}
        disabled={job.busy}
        onPress={keep}
      />
    </ActionRow>
  );

  return (
    <Modal label={text.title} onClose={back}>
      <Screen title={text.title} onBack={back} footer={footer}>
        <View style={styles.summary}>
          <Text role="heading" variant="heading" aria-label={text.sizes(before, after)}>
            {`${before} → ${after}`}
          </Text>
          <BadgeRow>
            <Badge tone="success" label={saved} />
            <Badge label={text.changed(changedPages.length, common.pages(original.pageCount))} />
          </BadgeRow>
        </View>
        {result.losesText && <Notice tone="warning" message={text.lostText} />}
        <PageComparison result={result} />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.xs } });
