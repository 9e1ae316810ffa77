import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/**
 * An asset's id is a URI that the system answers with a copy of the view's size, or a video's first
 * frame. It is not cached, so that an edited photo never shows as it was.
 */
export const AssetPicture = ({ asset, label, ...props }) => (
  <Image
    source={{ uri: asset.id }}
    cachePolicy="none"
    accessible={!!label}
    accessibilityLabel={label ?? ''}
    style={StyleSheet.absoluteFill}
    {...props}
  />
);
