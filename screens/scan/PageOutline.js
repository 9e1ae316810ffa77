import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Four `points` joined over a picture of `size`, with a colour laid `inside` or `outside` them. */
export function PageOutline({ points, size, color, inside = 'none', outside = 'none' }) {
  const outline = `M${points.join('L')}Z`;
  return (
    <View aria-hidden style={styles.layer}>
      <Svg {...size}>
        <Path d={`M0,0H${size.width}V${size.height}H0Z${outline}`} fillRule="evenodd" fill={outside} />
        <Path d={outline} fill={inside} stroke={color} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });
