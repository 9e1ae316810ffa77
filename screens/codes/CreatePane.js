import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Footer } from '../../components/Footer';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MAX_CODE_CHARACTERS } from '../../config/codes';
import { space } from '../../constants/theme';
import { textProblem } from '../../lib/codes/qrSymbol';
import { countCharacters } from '../../lib/text';
import { strings } from '../../locales';
import { ExportActions } from './ExportActions';
import { QrPicture, usePictureSide } from './QrPicture';

const words = strings.codes.create;
// A dense code takes a phone a few tenths of a second to lay out, which is too long for each keystroke.
const TYPING_PAUSE_MS = 250;

export function CreatePane({ text, onChangeText }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const problem = textProblem(text);
  const characters = countCharacters(text);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom: footerHeight + space.lg }]}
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
      </ScrollView>
      {/* Out of the flow, so that the keyboard covers it and leaves a small phone's room to the field. */}
      <View style={styles.pinned}>
        <Footer onHeight={setFooterHeight}>
          <ExportActions text={text} disabled={problem !== null} />
        </Footer>
      </View>
    </>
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
  pinned: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  input: { minHeight: 88, maxHeight: 128 },
  blank: { alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
