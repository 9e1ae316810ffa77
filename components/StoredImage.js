import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useFileUri } from '../hooks/useFileUri';
import { useColors } from '../hooks/useTheme';
import { describeError } from '../lib/errors';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * Shows the file that `locate` finds or makes, again whenever `imageKey` changes. Without a `label` it is
 * a decoration; with one it also shows that it is loading, and why it failed.
 */
export function StoredImage({
  imageKey,
  look,
  locate,
  label,
  errorIcon = 'document-outline',
  style,
  ...props
}) {
  const { uri, error } = useFileUri(imageKey, locate, look);
  const colors = useColors();
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        // The disk cache would keep pages of a deleted Document.
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentFit="contain"
          accessible={!!label}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
          {...props}
        />
      )}
      {error && <Icon name={errorIcon} size={28} tone="tertiary" />}
      {error && label && (
        <Text variant="detail" tone="secondary" centered style={styles.cause}>
          {describeError(error)}
        </Text>
      )}
      {!uri && !error && label && <ActivityIndicator color={colors.tertiary} aria-hidden />}
    </View>
  );
}

const styles = StyleSheet.create({
  cause: { paddingHorizontal: space.sm },
  frame: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
