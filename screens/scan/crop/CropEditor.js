import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ActionRow, Button, HalfButton } from '../../../components/Button';
import { Modal } from '../../../components/Modal';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useJob } from '../../../hooks/useJob';
import { themedStyles } from '../../../hooks/useTheme';
import { findPage } from '../../../jobs/pages/findPage';
import { reportError } from '../../../jobs/reportError';
import { cropPage, wholePictureOf } from '../../../jobs/scan/cropPages';
import { cropOf, turnCrop, WHOLE_PICTURE } from '../../../lib/crop/editCrop';
import { throwIfCancelled } from '../../../lib/errors';
import { strings } from '../../../locales';
import { CropStage } from './CropStage';

const text = strings.scan.crop;

function useWholePicture(page, onFailure) {
  const [picture, setPicture] = useState(null);
  const load = useEffectEvent(() => wholePictureOf(page).then(setPicture, onFailure));
  useEffect(() => void load(), []);
  return picture;
}

/** Adjusts a page's crop on its whole picture, which is shown turned as the page is. Back changes nothing. */
export function CropEditor({ draftId, page, number, onClose }) {
  const styles = useStyles();
  const [crop, setCrop] = useState(() => turnCrop(page.crop ?? WHOLE_PICTURE, page.rotation));
  const [outcome, setOutcome] = useState(null);
  const search = useJob();
  const picture = useWholePicture(page, (error) => {
    reportError(error);
    onClose();
  });
  useAnnouncement(outcome);

  function adjust(corners) {
    search.cancel();
    setCrop(corners);
    setOutcome(null);
  }

  const findCorners = () =>
    search.run(async ({ signal }) => {
      const found = await findPage(page.imageUri, { signal });
      throwIfCancelled(signal);
      if (found) setCrop(turnCrop(found.corners, page.rotation));
      setOutcome(found ? text.found : text.notFound);
    });

  const apply = () =>
    cropPage(draftId, page.id, cropOf(turnCrop(crop, -page.rotation))).then(onClose, reportError);

  const footer = (
    <>
      <Text variant="caption" tone="secondary" centered aria-live="polite">
        {outcome ?? text.hint}
      </Text>
      <ActionRow>
        <HalfButton kind="tinted" label={text.auto} busy={search.busy} onPress={findCorners} />
        <HalfButton kind="tinted" label={text.whole} onPress={() => adjust(WHOLE_PICTURE)} />
      </ActionRow>
      <Button label={text.done} disabled={!picture} onPress={apply} />
    </>
  );
  return (
    <Modal label={text.title(number)} onClose={onClose}>
      <Screen title={text.title(number)} scroll={false} onBack={onClose} footer={footer}>
        <View style={styles.well}>
          {picture ? (
            <CropStage picture={picture} crop={crop} onChange={adjust} />
          ) : (
            <ActivityIndicator aria-hidden />
          )}
        </View>
      </Screen>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  well: { flex: 1, justifyContent: 'center', backgroundColor: colors.well },
}));
