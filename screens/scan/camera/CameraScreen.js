import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { palettes } from '../../../constants/theme';
import { useHoldsReading } from '../../../hooks/useHoldsReading';
import { useJob } from '../../../hooks/useJob';
import { FixedPalette } from '../../../hooks/useTheme';
import { addToDraft, startDraft } from '../../../jobs/scan/addToDraft';
import { pickPhotos } from '../../../services/photoPicker';
import { drafts } from '../../../stores/drafts';
import { useLeaveQuestion } from '../useLeaveQuestion';
import { usePageSearch } from '../usePageSearch';
import { LiveCamera } from './LiveCamera';
import { NoCamera } from './NoCamera';

/**
 * The app's own scanner. Each page goes straight into a draft: a new one for the folder `folderId`, or the
 * draft `draftId`, there perhaps `replacing` a page.
 */
export function CameraScreen() {
  useHoldsReading();
  const { draftId, folderId, replacing } = useLocalSearchParams();
  const [startedId, setStartedId] = useState(null);
  const [obstacle, setObstacle] = useState(null);
  const draft = drafts.useOne(startedId ?? draftId);
  const { run, busy, cancel } = useJob();
  const leaveBy = useLeaveQuestion(startedId && draft, { onLeave: cancel });
  usePageSearch(draft);

  const review = ({ id }) => leaveBy(() => router.dismissTo(`/scan/${id}`));

  const addFrom = (source, { staysOpen } = {}) =>
    run(async ({ signal }) => {
      const files = await source({ signal });
      const changed = await (draft
        ? addToDraft(draft.id, files, { replacing })
        : startDraft(files, folderId));
      if (changed && !draft) setStartedId(changed.id);
      if (changed && (replacing || !staysOpen)) review(changed);
    });

  const shared = { draft, busy, onPick: () => addFrom(pickPhotos), onReview: () => review(draft) };
  if (obstacle) {
    return (
      <NoCamera
        {...shared}
        obstacle={obstacle}
        onSamples={(samples) => addFrom(() => samples)}
        onRetry={() => setObstacle(null)}
      />
    );
  }
  return (
    <FixedPalette value={palettes.dark}>
      <LiveCamera
        {...shared}
        onShoot={(shoot) => addFrom(shoot, { staysOpen: true })}
        onObstacle={setObstacle}
      />
    </FixedPalette>
  );
}
