import { View } from 'react-native';
import { fixedColors, radius, shadows, space } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { inPixels, moved } from '../../../lib/crop/geometry';
import { PageOutline } from '../PageOutline';

const LENS = { width: 104, height: 104 };
const ZOOM = 3;

/**
 * Enlarges the picture, its child, around `point`, in the top corner further from the finger. Without a
 * point it is only hidden, so that the picture is loaded by the time that it is needed.
 */
export function Magnifier({ point, crop, size, children }) {
  const styles = useStyles();
  const [x, y] = point ?? [0, 0];
  const zoomed = { width: ZOOM * size.width, height: ZOOM * size.height };
  const origin = [LENS.width / 2 - x * zoomed.width, LENS.height / 2 - y * zoomed.height];
  const transform = [{ translateX: origin[0] }, { translateY: origin[1] }];
  const points = inPixels(crop, zoomed).map((corner) => moved(corner, origin));
  return (
    <View
      aria-hidden
      testID="magnifier"
      style={[styles.rim, x < 0.5 ? styles.right : styles.left, !point && styles.hidden]}
    >
      <View style={styles.lens}>
        <View style={[zoomed, { transform }]}>{children}</View>
        <PageOutline points={points} size={LENS} color={fixedColors.crop.line} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rim: {
    ...shadows.raised,
    position: 'absolute',
    top: space.sm,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: fixedColors.crop.grip,
    pointerEvents: 'none',
  },
  lens: { ...LENS, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.well },
  left: { left: space.sm },
  right: { right: space.sm },
  hidden: { opacity: 0 },
}));
