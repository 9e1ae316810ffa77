import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { READING_OFF } from '../../config/reading';
import { space } from '../../constants/theme';
import { needsReading } from '../../lib/words/textState';
import { strings } from '../../locales';
import { documents } from '../../stores/library';
import { useReading } from '../../stores/reading';
import { settings } from '../../stores/settings';

const { notRead, notReadYet } = strings.text;

/** Tells a search that it has not seen every Document's words. */
export function UnreadNote() {
  const isOff = settings.useStore(({ readingLanguage }) => readingLanguage === READING_OFF);
  const failures = useReading((state) => state.failures);
  const unread = documents.useAll().filter((document) => needsReading(document) && !failures[document.id]);
  if (unread.length === 0) return null;
  return (
    <Text variant="caption" tone="secondary" centered style={styles.note}>
      {(isOff ? notRead : notReadYet)(unread.length)}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: space.xs } });
