import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionsLeft } from '../../components/ActionsLeft';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { LEVEL_NAMES } from '../../config/compression';
import { space } from '../../constants/theme';
import { useJob } from '../../hooks/useJob';
import { useColors } from '../../hooks/useTheme';
import { compressDocument } from '../../jobs/compression/compressDocument';
import { describeError } from '../../lib/errors';
import { formatSize } from '../../lib/format';
import { editRulesOf } from '../../lib/protection';
import { strings } from '../../locales';
import { settings } from '../../stores/settings';
import { AlreadyOptimized } from './AlreadyOptimized';
import { BilevelSwitch } from './BilevelSwitch';
import { CompressResult } from './CompressResult';
import { LevelCard } from './LevelCard';
import { useEstimates } from './useEstimates';

const text = strings.compression;

function Summary({ document, isRefining }) {
  const colors = useColors();
  return (
    <View style={styles.summary}>
      <Text variant="detail" tone="secondary" style={styles.fill}>
        {text.currentSize(formatSize(document.sizeBytes), strings.common.pages(document.pageCount))}
      </Text>
      {isRefining && <ActivityIndicator color={colors.tertiary} aria-label={text.refining} />}
    </View>
  );
}

function Warnings({ document, estimateError }) {
  const { warning } = editRulesOf(document, 'compress');
  return (
    <>
      {warning && <Notice tone="warning" message={warning} />}
      {estimateError && <Notice tone="error" message={text.estimateFailed(describeError(estimateError))} />}
    </>
  );
}

const describeProgress = (progress) =>
  progress ? text.progress(Math.min(progress.done + 1, progress.total), progress.total) : text.preparing;

export function CompressSheet({ document, onClose }) {
  const [choice, setChoice] = useState({ level: settings.get().compressionLevel, bilevel: false });
  const [fruitlessChoice, setFruitlessChoice] = useState(null);
  const [result, setResult] = useState(null);
  const job = useJob();
  const { level, bilevel } = choice;
  const estimates = useEstimates(document, bilevel, job.busy || result !== null);

  const start = (chosen) =>
    job.run(async (options) => {
      setChoice(chosen);
      const made = await compressDocument(document, chosen, options);
      if (made) setResult(made);
      else setFruitlessChoice(chosen);
    });

  if (result) return <CompressResult result={result} onBack={() => setResult(null)} onDone={onClose} />;

  function footer() {
    if (job.busy) {
      return (
        <Progress label={describeProgress(job.progress)} progress={job.progress} onCancel={job.cancel} />
      );
    }
    if (choice !== fruitlessChoice) {
      return (
        <>
          <Button label={text.start(text.levels[level].name)} onPress={() => start(choice)} />
          <ActionsLeft />
        </>
      );
    }
    return (
      <AlreadyOptimized
        level={level}
        bytesBefore={document.sizeBytes}
        sizes={estimates.sizes}
        onTry={(stronger) => start({ bilevel, level: stronger })}
      />
    );
  }

  return (
    <Sheet title={text.title} onClose={onClose} dismissible={!job.busy} footer={footer()}>
      <Summary document={document} isRefining={!job.busy && !estimates.settled && !estimates.error} />
      <Warnings document={document} estimateError={estimates.error} />
      <View role="radiogroup" aria-label={text.level} style={styles.levels}>
        {LEVEL_NAMES.map((name) => (
          <LevelCard
            key={name}
            level={name}
            bilevel={bilevel}
            bytesBefore={document.sizeBytes}
            estimates={estimates}
            selected={name === level}
            disabled={job.busy}
            onPress={() => setChoice({ bilevel, level: name })}
          />
        ))}
      </View>
      <BilevelSwitch
        value={bilevel}
        disabled={job.busy}
        onChange={(isOn) => setChoice({ level, bilevel: isOn })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', marginTop: -space.md },
  levels: { gap: space.sm },
});
