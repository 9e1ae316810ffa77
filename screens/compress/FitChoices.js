import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { FIT_SIZES } from '../../config/compression';
import { space } from '../../constants/theme';
import { levelThatFits } from '../../lib/compression/levels';
import { typedSize } from '../../lib/compression/typedSize';
import { formatLimit, formatSize } from '../../lib/format';
import { strings } from '../../locales';
import { askText } from '../../stores/overlays';

const { compression } = strings;
const text = compression.fit;

// A unit takes letters, so a number pad would not do.
const SIZE_INPUT = { keyboardType: 'numbers-and-punctuation', autoCapitalize: 'none', autoCorrect: false };

function forecastOf(fitBytes, bytesBefore, { levels, error }) {
  if (!levels) return error ? compression.noEstimate : compression.estimating;
  const level = levelThatFits(fitBytes, bytesBefore, levels);
  if (level === 'low') return text.forecast.roomy(formatSize(levels.low.sizeBytes));
  if (level) return text.forecast.snug(formatLimit(fitBytes), compression.levels[level].name);
  return text.forecast.tight(formatSize(Math.min(levels.strong.sizeBytes, bytesBefore)));
}

export function FitChoices({ fitBytes, bytesBefore, estimates, showsForecast, disabled, onChange }) {
  const isTyped = !FIT_SIZES.includes(fitBytes);

  async function askForSize() {
    const typed = await askText({ ...text.question, input: SIZE_INPUT, onSubmit: typedSize });
    if (typed) onChange(typed);
  }

  return (
    <View style={styles.choices}>
      <View role="radiogroup" aria-label={text.sizes} style={styles.chips}>
        {FIT_SIZES.map((bytes) => (
          <Chip
            key={bytes}
            label={formatLimit(bytes)}
            selected={bytes === fitBytes}
            disabled={disabled}
            onPress={() => onChange(bytes)}
          />
        ))}
        <Chip
          icon="create-outline"
          label={isTyped ? formatLimit(fitBytes) : text.other}
          selected={isTyped}
          disabled={disabled}
          onPress={askForSize}
        />
      </View>
      {showsForecast && (
        <Text variant="detail" tone="secondary">
          {forecastOf(fitBytes, bytesBefore, estimates)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
