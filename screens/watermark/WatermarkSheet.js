import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionsLeft } from '../../components/ActionsLeft';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { useJob } from '../../hooks/useJob';
import { applyWatermark } from '../../jobs/watermark/applyWatermark';
import { editRulesOf } from '../../lib/protection';
import { canUnmark, unmarkedVersionOf } from '../../lib/watermark/marksOf';
import { markTextsOf } from '../../lib/watermark/markText';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { showToast } from '../../stores/overlays';
import { MarkForm } from './MarkForm';
import { MarkPreview } from './MarkPreview';
import { useMarkSettings } from './useMarkSettings';
import { useOutline } from './useOutline';

const text = strings.watermark;

export function WatermarkSheet({ document: current, onClose }) {
  // Held, so that the sheet does not show the new mark twice in the moment before it closes.
  const [document] = useState(current);
  const { settings, setterOf, forget } = useMarkSettings(document);
  const { outline, problem } = useOutline(settings.text);
  const job = useJob();
  const { warning } = editRulesOf(document, 'watermark');
  const shownTexts = markTextsOf(document);
  const replace = canUnmark(document) && settings.version === 'unmarked';

  const apply = () =>
    job.run(async (options) => {
      Keyboard.dismiss();
      const marked = await applyWatermark(document, settings, { ...options, replace });
      const isCopy = marked.id !== document.id;
      forget();
      haptics.success();
      showToast({ title: isCopy ? text.appliedToCopy : text.applied });
      onClose();
      if (isCopy) router.replace(`/document/${marked.id}`);
    });

  const preview = (
    <MarkPreview
      document={replace ? unmarkedVersionOf(document) : document}
      mark={settings}
      outline={outline}
    />
  );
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
            <Button label={text.apply} disabled={!!problem} onPress={apply} />
          )}
          <ActionsLeft />
        </>
      }
    >
      <MarkForm mark={settings} setterOf={setterOf} problem={problem} preview={preview}>
        {warning && <Notice tone="warning" message={warning} />}
        {shownTexts.length > 0 && (
          <Notice message={text.alreadyMarked(shownTexts)}>
            {canUnmark(document) && (
              <Segments
                label={text.startFrom}
                options={text.versions}
                value={settings.version}
                onChange={setterOf('version')}
              />
            )}
          </Notice>
        )}
      </MarkForm>
    </Sheet>
  );
}
