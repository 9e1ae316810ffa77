import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { FIT_SIZES } from '../../config/compression';
import { useJob } from '../../hooks/useJob';
import { compressDocument, discardResult } from '../../jobs/compression/compressDocument';
import { LimitTooSmall, fitDocument } from '../../jobs/compression/fitDocument';
import { keepParts } from '../../jobs/compression/keepResult';
import { holdContents } from '../../jobs/compression/openContents';
import { splitDocument } from '../../jobs/compression/splitDocument';
import { reportError } from '../../jobs/reportError';
import { keepLayerUnder } from '../../jobs/text/addLayer';
import { formatLimit, formatSize } from '../../lib/format';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { confirm, showToast } from '../../stores/overlays';
import { settings } from '../../stores/settings';
import { useEstimates } from './useEstimates';

const { split: text, result: resultText } = strings.compression;

const firstChoice = ({ sizeBytes }) => ({
  aim: 'level',
  level: settings.get().compressionLevel,
  fitBytes: Math.max(FIT_SIZES[0], ...FIT_SIZES.filter((bytes) => bytes < sizeBytes)),
  bilevel: false,
  keepText: true,
});

function confirmSaving({ parts }) {
  const lines = parts.map(({ start, end, compressed }) =>
    text.part(start + 1, end, formatSize(compressed.sizeBytes)),
  );
  const loss = parts.some(({ losesText }) => losesText) && resultText.lostText;
  const message = [lines.join('\n'), loss, text.originalStays].filter(Boolean).join('\n\n');
  return confirm({ title: text.question(parts.length), message, confirmLabel: text.confirm });
}

/** The state of the Compress sheet. A `setback` is why the present choice gave no result. */
export function useCompression(document) {
  const [choice, setChoice] = useState(() => firstChoice(document));
  const [setback, setSetback] = useState(null);
  const [result, setResult] = useState(null);
  const [{ open, release }] = useState(holdContents);
  const job = useJob();
  const estimates = useEstimates(document, choice, { open, paused: job.busy || result !== null });
  useEffect(() => release, [release]);

  const fitsAlready = choice.aim === 'fit' && document.sizeBytes <= choice.fitBytes;
  useEffect(() => {
    if (fitsAlready) keepLayerUnder(document.id, choice.fitBytes).catch(reportError);
  }, [fitsAlready, document.id, choice.fitBytes]);

  function choose(changes) {
    setChoice({ ...choice, ...changes });
    setSetback(null);
  }

  const start = (changes) =>
    job.run(
      async (options) => {
        choose(changes);
        const { aim, level, fitBytes, ...switches } = { ...choice, ...changes };
        const [make, target] = aim === 'fit' ? [fitDocument, { fitBytes }] : [compressDocument, { level }];
        const made = await make(document, { ...target, ...switches }, { ...options, open });
        if (made) setResult(made);
        else setSetback({});
      },
      (error) => (error instanceof LimitTooSmall ? setSetback({ tooSmall: error }) : reportError(error)),
    );

  const split = () =>
    job.run(async (options) => {
      const made = await splitDocument(document, choice, { ...options, open });
      try {
        if (!(await confirmSaving(made))) return;
        await keepParts(made);
      } finally {
        await discardResult(made);
      }
      haptics.success();
      showToast({ title: text.saved(made.parts.length), detail: text.eachUnder(formatLimit(made.fitBytes)) });
      router.dismissTo('/');
    });

  const back = () => setResult(null);
  return { choice, fitsAlready, estimates, job, setback, result, choose, start, split, back };
}
