import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatTotalSize } from '../../../lib/format';
import { strings } from '../../../locales';
import { TextButton } from './TextButton';

const text = strings.selection;

export function SelectionSummary({ selection: { chosen, hasAll, outOfView, selectAll, selectNone } }) {
  const summary = chosen.length > 0 ? text.summary(chosen.length, formatTotalSize(chosen)) : text.none;
  useAnnouncement(summary);
  return (
    <View style={styles.row}>
      <View role="status" style={styles.texts}>
        <Text variant="chip">{summary}</Text>
        {outOfView > 0 && (
          <Text variant="caption" tone="secondary">
            {text.outOfView(outOfView)}
          </Text>
        )}
      </View>
      <TextButton
        label={hasAll ? text.selectNone : text.selectAll}
        onPress={hasAll ? selectNone : selectAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, texts: { flex: 1 } });
