import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fixedColors, palettes } from '../../constants/theme';

const CORNERS = 'M1 18V8Q1 1 8 1H18 M82 1H92Q99 1 99 8V18 M99 82V92Q99 99 92 99H82 M18 99H8Q1 99 1 92V82';
const CROSSHAIR = 'M44 50H56 M50 44V56';

export const AimingFrame = () => (
  <View aria-hidden style={styles.frame}>
    <Svg width="100%" height="100%" viewBox="-1 -1 102 102">
      <Path
        d={`${CORNERS} ${CROSSHAIR}`}
        fill="none"
        stroke={palettes.dark.scrim}
        strokeWidth={2.8}
        strokeLinecap="round"
      />
      <Path d={CORNERS} fill="none" stroke={fixedColors.crosshair} strokeWidth={1.8} strokeLinecap="round" />
      <Path d={CROSSHAIR} stroke={fixedColors.crosshair} strokeWidth={0.9} strokeLinecap="round" />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  frame: { width: '64%', height: '55%', pointerEvents: 'none' },
});
