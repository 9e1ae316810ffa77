import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typography, WIDEST_PHONE } from '../constants/theme';
import { twoLinesOf } from '../lib/twoLines';
import { Text } from './Text';

// The gutters, a card's padding and its picture.
const BESIDE_TITLE = 136;
const LETTER_WIDTH = 0.56 * typography.cardTitle.fontSize;

/** Two lines at most. A longer title loses its middle, since copies and parts differ only at the end. */
export function CardTitle({ title }) {
  const { width, fontScale } = useWindowDimensions();
  const lines = twoLinesOf(
    title,
    (Math.min(width, WIDEST_PHONE) - BESIDE_TITLE) / (LETTER_WIDTH * fontScale),
  );
  return (
    <View>
      {(lines ?? [title]).map((line, index) => (
        <Text key={index} variant="cardTitle" numberOfLines={lines ? 1 : 2} style={styles.line}>
          {line}
        </Text>
      ))}
    </View>
  );
}

// A right-to-left title stays beside its picture too.
const styles = StyleSheet.create({ line: { textAlign: 'left' } });
