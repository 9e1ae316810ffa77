import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionsLeft } from '../../components/ActionsLeft';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { DEFAULT_MARK } from '../../config/watermark';
import { useJob } from '../../hooks/useJob';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { editRulesOf } from '../../lib/protection';
import { canUnmark, unmarkedVersionOf } from '../../lib/watermark/marksOf';
import { markTextProblem } from '../../lib/watermark/markText';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { showToast } from '../../stores/overlays';
import { MarkForm } from './MarkForm';
import { MarkPreview } from './MarkPreview';

const text = strings.watermark;

// By record, so that a sheet closed by accident opens as it was left, and never on another Document.
const unapplied = new WeakMap();

export function WatermarkSheet({ document: current, onClose }) {
  // Held, so that the sheet does not show the new mark twice in the moment before it closes.
  const [document] = useState(current);
  const [mark, setMark] = useState(unapplied.get(document) ?? DEFAULT_MARK);
  useEffect(() => void unapplied.set(document, mark), [document, mark]);
  const [version, setVersion] = useState('marked');
  const job = useJob();
  const { warning } = editRulesOf(document, 'watermark');
  const base = version === 'unmarked' ? unmarkedVersionOf(document) : document;

  const apply = () =>
    job.run(async (options) => {
      Keyboard.dismiss();
      const marked = await applyWatermark(document, mark, { ...options, replace: version === 'unmarked' });
      const isCopy = marked.id !== document.id;
      haptics.success();
      showToast({ title: isCopy ? text.appliedToCopy : text.applied });
      onClose();
      if (isCopy) router.replace(`/document/${marked.id}`);
    });

  return (
    <Sheet
      title={text.title}
      onClose={onClose}
      dismissible={!job.busy}
      // It would take the sliders' drags.
      enableContentPanningGesture={false}
      footer={
        <>
          {job.busy ? (
            <Progress label={text.applying} progress={job.progress} onCancel={job.cancel} />
          ) : (
            <Button label={text.apply} disabled={!!markTextProblem(mark.text)} onPress={apply} />
          )}
          <ActionsLeft />
        </>
      }
    >
      <MarkForm mark={mark} onChange={setMark}>
        {warning && <Notice tone="warning" message={warning} />}
        {document.watermark && (
          <Notice message={text.alreadyMarked(document.watermark)}>
            {canUnmark(document) && (
              <Segments
                label={text.startFrom}
                options={text.versions}
                value={version}
                onChange={setVersion}
              />
            )}
          </Notice>
        )}
        <MarkPreview document={base} mark={mark} />
      </MarkForm>
    </Sheet>
  );
}
