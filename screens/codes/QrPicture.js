import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { QUIET_ZONE } from '../../config/codes';
import { radius, space } from '../../constants/theme';
import { correctionLevel, encodable, moduleCount } from '../../lib/codes/qrSymbol';
import { strings } from '../../locales';

const LARGEST = 280;

export const usePictureSide = () => Math.min(LARGEST, useWindowDimensions().width - 4 * space.lg);

/** Black on white in both themes, since many readers cannot read the reverse. */
export const QrPicture = memo(function QrPicture({ text }) {
  const side = usePictureSide();
  return (
    <View accessible role="img" aria-label={strings.codes.create.preview} style={styles.picture}>
      <QRCode
        value={encodable(text)}
        ecl={correctionLevel(text)}
        size={side}
        quietZone={(QUIET_ZONE * side) / moduleCount(text)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.thumbnail },
});
