import { StyleSheet, View } from 'react-native';
import { strings } from '../locales';
import { IconButton } from './Button';
import { Text } from './Text';

const { page, previousPage, nextPage } = strings.library.document;

/** Its children stand beside the page's number. */
export function PageStepper({ index, count, onChange, children }) {
  if (count < 2) return null;
  return (
    <View style={styles.stepper}>
      <IconButton
        repeats
        icon="chevron-back"
        label={previousPage}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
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
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
