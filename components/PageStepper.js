import { StyleSheet, View } from 'react-native';
import { strings } from '../locales';
import { IconButton } from './Button';
import { Text } from './Text';

const { page, previousPage, nextPage } = strings.library.document;

/** Goes a page at a time, or only to the indexes in `stops`. Its children stand beside the page's number. */
export function PageStepper({ index, count, stops, onChange, children }) {
  if (count < 2) return null;
  const previous = stops ? (stops.findLast((stop) => stop < index) ?? -1) : index - 1;
  const next = stops ? (stops.find((stop) => stop > index) ?? count) : index + 1;
  return (
    <View style={styles.stepper}>
      <IconButton
        repeats
        icon="chevron-back"
        label={previousPage}
        disabled={previous < 0}
        onPress={() => onChange(previous)}
      />
      <View style={styles.stepper}>
        <Text variant="label" tone="secondary" aria-live="polite">
          {page(index + 1, count)}
        </Text>
        {children}
      </View>
      <IconButton
        repeats
        icon="chevron-forward"
        label={nextPage}
        disabled={next >= count}
        onPress={() => onChange(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
