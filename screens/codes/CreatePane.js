import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, ActionRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MAX_CODE_CHARACTERS } from '../../config/codes';
import { space } from '../../constants/theme';
import { useJob } from '../../hooks/useJob';
import { addCodeToPdf, saveCodeImage, shareCode } from '../../jobs/codes/exportCode';
import { textProblem } from '../../lib/codes/qrSymbol';
import { countCharacters } from '../../lib/text';
import { strings } from '../../locales';
import { openSystemSettings } from '../../services/systemSettings';
import { confirm, showToast } from '../../stores/overlays';
import { QrPicture, usePictureSide } from './QrPicture';

const words = strings.codes.create;
// A dense code takes a phone a few tenths of a second to lay out, which is too long for each keystroke.
const TYPING_PAUSE_MS = 250;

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

export function CreatePane({ text, onChangeText }) {
  const { bottom } = useSafeAreaInsets();
  const { run, busy } = useJob();
  const problem = textProblem(text);
  const characters = countCharacters(text);
  const action = (job) => ({
    disabled: busy || problem !== null,
    onPress() {
      Keyboard.dismiss();
      run(() => job(text));
    },
  });

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
    >
      <Field
        label={words.label}
        placeholder={words.placeholder}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
        hint={words.count(characters, MAX_CODE_CHARACTERS)}
        error={words.problems[problem]?.(characters, MAX_CODE_CHARACTERS)}
        style={styles.input}
      />
      <Preview text={problem ? null : text} />
      <ActionRow>
        <ActionButton icon="download-outline" label={words.saveImage} {...action(saveAsImage)} />
        <ActionButton icon="document-outline" label={words.addToPdf} {...action(openAsPdf)} />
        <ActionButton icon="share-outline" label={strings.common.share} {...action(shareCode)} />
      </ActionRow>
    </ScrollView>
  );
}

function Preview({ text }) {
  const height = usePictureSide();
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const pause = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);

  return (
    <Card>
      {text && settled ? (
        <QrPicture text={settled} />
      ) : (
        <View style={[styles.blank, { height }]}>
          <Icon name="qr-code-outline" size={64} tone="tertiary" />
          <Text variant="detail" tone="secondary" centered>
            {words.previewEmpty}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  input: { minHeight: 88, maxHeight: 128 },
  blank: { alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
