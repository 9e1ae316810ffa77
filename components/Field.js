import { TextInput, View } from 'react-native';
import { fonts, radius, shadows, space, textScale } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { themedStyles, useColors } from '../hooks/useTheme';
import { strings } from '../locales';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** A labelled text input, with its `error`, or else its `hint`, underneath. */
export function Field({ label, error, hint, Input = TextInput, style, ...props }) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" tone="secondary" aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        placeholderTextColor={useColors().tertiary}
        maxFontSizeMultiplier={textScale.most}
        style={[
          styles.text,
          styles.box,
          props.multiline && styles.multiline,
          !!error && styles.invalid,
          style,
        ]}
        {...props}
      />
      {!!(error || hint) && (
        <Text variant="caption" tone={error ? 'error' : 'secondary'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

export function SearchField({ label, value, onChangeText }) {
  const styles = useStyles();
  return (
    <View style={styles.search}>
      <Icon name="search" size={20} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().tertiary}
        maxFontSizeMultiplier={textScale.most}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={[styles.text, styles.query]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          tone="secondary"
          label={strings.common.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  text: { minHeight: 48, fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  box: {
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    outlineColor: colors.primary,
    backgroundColor: colors.field,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  search: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  query: { flex: 1, minWidth: 0, paddingHorizontal: space.sm },
}));
