import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { ActionButton, ActionRow } from '../../components/Button';
import { useJob } from '../../hooks/useJob';
import { addCodeToPdf, saveCodeImage, shareCode } from '../../jobs/codes/exportCode';
import { strings } from '../../locales';
import { openSystemSettings } from '../../services/systemSettings';
import { confirm, showToast } from '../../stores/overlays';

const words = strings.codes.create;

async function saveAsImage(text) {
  if (await saveCodeImage(text)) return showToast({ title: words.imageSaved });
  const wantsSettings = await confirm({
    title: words.photosDenied,
    message: words.photosDeniedWhy,
    confirmLabel: strings.common.openSettings,
  });
  if (wantsSettings) await openSystemSettings();
}

async function openAsPdf(text) {
  const { id } = await addCodeToPdf(text);
  router.navigate(`/document/${id}`);
}

/** What can be done with a created code, on Create and when it is reopened from History. */
export function ExportActions({ text, disabled }) {
  const { run, busy } = useJob();
  const action = (job) => ({
    disabled: busy || disabled,
    onPress() {
      Keyboard.dismiss();
      run(() => job(text));
    },
  });
  return (
    <ActionRow>
      <ActionButton icon="download-outline" label={words.saveImage} {...action(saveAsImage)} />
      <ActionButton icon="document-outline" label={words.addToPdf} {...action(openAsPdf)} />
      <ActionButton icon="share-outline" label={strings.common.share} {...action(shareCode)} />
    </ActionRow>
  );
}
