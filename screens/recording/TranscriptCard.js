import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { languageName } from '../../config/languages';
import { describeError } from '../../lib/errors';
import { strings } from '../../locales';
import { settings } from '../../stores/settings';

const text = strings.recording.transcript;

export function TranscriptCard({ transcript, isRunning }) {
  const language = settings.useStore((state) => state.language);
  const { readError, saveError } = transcript;
  return (
    <Card>
      {saveError && (
        <Notice tone="error" message={text.notSaved(describeError(saveError))}>
          <Button label={strings.common.tryAgain} onPress={transcript.save} />
        </Notice>
      )}
      <Field
        multiline
        label={text.title}
        placeholder={isRunning ? undefined : text.placeholder}
        hint={text.language(languageName(language))}
        error={readError && describeError(readError)}
        value={transcript.text ?? ''}
        readOnly={isRunning || transcript.text === null}
        onChangeText={transcript.type}
        onBlur={transcript.save}
        style={styles.editor}
      />
    </Card>
  );
}

// A fixed height keeps the caret in view, however long the text: the field scrolls by itself.
const styles = StyleSheet.create({ editor: { height: 220, lineHeight: 24 } });
