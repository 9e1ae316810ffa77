import { ActionsLeft } from '../../components/ActionsLeft';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatLimit } from '../../lib/format';
import { strings } from '../../locales';
import { AlreadyOptimized } from './AlreadyOptimized';

const text = strings.compression;

/** The driver reads the unrounded size from `dataSet`. */
function TooSmall({ error, canSplit, onBilevel, onSplit }) {
  useAnnouncement(error.message);
  return (
    <>
      <Text role="alert" variant="chip" dataSet={{ smallest: error.smallestBytes }}>
        {error.message}
      </Text>
      {error.hasShades && <Button label={text.fit.tryBilevel} onPress={onBilevel} />}
      {canSplit && <Button kind="tinted" label={text.split.start} onPress={onSplit} />}
    </>
  );
}

function describeProgress(progress, isFit, limit) {
  if (isFit) return text.fit.progress(limit);
  return progress
    ? text.progress(Math.min(progress.done + 1, progress.total), progress.total)
    : text.preparing;
}

/** The sheet's one next step. `compression` is what `useCompression` gives. */
export function CompressFooter({ document, compression }) {
  const { choice, fitsAlready, estimates, job, setback, start, split } = compression;
  const isFit = choice.aim === 'fit';
  const limit = formatLimit(choice.fitBytes);

  if (job.busy) {
    const label = describeProgress(job.progress, isFit, limit);
    return <Progress label={label} progress={job.progress} onCancel={job.cancel} />;
  }
  if (fitsAlready) {
    return <Notice tone="success" message={text.fit.fitsAlready(limit)} />;
  }
  if (setback?.tooSmall) {
    return (
      <TooSmall
        error={setback.tooSmall}
        canSplit={document.pageCount > 1}
        onBilevel={() => start({ bilevel: true })}
        onSplit={split}
      />
    );
  }
  if (setback) {
    return (
      <AlreadyOptimized
        level={choice.level}
        bytesBefore={document.sizeBytes}
        estimates={estimates.levels}
        onTry={(level) => start({ level })}
      />
    );
  }
  return (
    <>
      <Button
        label={isFit ? text.fit.start(limit) : text.start(text.levels[choice.level].name)}
        onPress={() => start()}
      />
      <ActionsLeft />
    </>
  );
}
