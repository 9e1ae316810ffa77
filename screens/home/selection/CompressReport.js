import { StyleSheet, View } from 'react-native';
import { ActionRow, HalfButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { TONE_ICONS } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { space } from '../../../constants/theme';
import { formatTotalSize } from '../../../lib/format';
import { strings } from '../../../locales';

const { done, compress: text } = strings.selection;

const TONES = { copied: 'success', replaced: 'success', optimized: 'primary', failed: 'error' };

const sizesOf = (lines) =>
  text.sizes(...['document', 'kept'].map((version) => formatTotalSize(lines.map((line) => line[version]))));

function Line({ line }) {
  const { document, outcome, kept, note } = line;
  const tone = TONES[outcome] ?? 'warning';
  const summary = [text.outcomes[outcome], kept && sizesOf([line])].filter(Boolean).join(': ');
  return (
    <View accessible role="listitem" style={styles.line}>
      <Icon name={TONE_ICONS[tone]} size={20} tone={tone} />
      <View style={styles.texts}>
        <Text variant="chip" style={styles.title}>
          {document.title}
        </Text>
        <Text variant="detail" tone="secondary">
          {note ? `${summary}. ${note}` : summary}
        </Text>
      </View>
    </View>
  );
}

/** What `compressEach` did with each file. `onGoOn` takes up those that it left. */
export function CompressReport({ lines, onGoOn, onClose }) {
  const smaller = lines.filter(({ kept }) => kept);
  const footer = (
    <ActionRow>
      {lines.some(({ isLeft }) => isLeft) && <HalfButton kind="tinted" label={text.goOn} onPress={onGoOn} />}
      <HalfButton label={done} onPress={onClose} />
    </ActionRow>
  );
  return (
    <Sheet title={text.done(smaller.length, lines.length)} onClose={onClose} footer={footer}>
      {smaller.length > 1 && <Text variant="heading">{sizesOf(smaller)}</Text>}
      <View role="list" style={styles.lines}>
        {lines.map((line) => (
          <Line key={line.document.id} line={line} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.md },
  line: { flexDirection: 'row', gap: space.sm },
  texts: { flex: 1 },
  title: { textAlign: 'left' },
});
