import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CROP_STEP } from '../../../config/scan';
import { fixedColors, radius, shadows, TOUCH_TARGET } from '../../../constants/theme';
import { strings } from '../../../locales';

const text = strings.scan.crop;

const DIRECTIONS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
const INWARD = { increment: -1, decrement: 1 };
const SWIPES = Object.keys(INWARD).map((name) => ({ name }));
const MOVES = Object.keys(DIRECTIONS).map((name) => ({ name, label: text.moves[name] }));

/**
 * One of HANDLES on a picture of `size` that lies `margin` inside the parent. A finger drags it, arrow keys
 * step it, and a screen reader moves it in and out, or a corner in any direction.
 */
export function CropHandle({ handle, crop, size, margin, onChange, onHold }) {
  const grab = useRef(null);
  const [x, y] = handle.placeOn(crop);
  const [across, down] = [x, y].map((part) => Math.round(100 * part));
  const isUpright = ['left', 'right'].includes(handle.name);

  const step = ([byX, byY], length) => onChange(handle.shift(crop, [byX * length, byY * length]));

  function onKeyDown(event) {
    const { key, shiftKey } = event.nativeEvent;
    if (!DIRECTIONS[key]) return;
    event.preventDefault();
    step(DIRECTIONS[key], shiftKey ? CROP_STEP.large : CROP_STEP.fine);
  }

  function onAction({ nativeEvent: { actionName } }) {
    if (INWARD[actionName]) step(handle.inwardOn(crop), INWARD[actionName] * CROP_STEP.spoken);
    else if (DIRECTIONS[actionName]) step(DIRECTIONS[actionName], CROP_STEP.spoken);
  }

  function onGrab({ nativeEvent: { pageX, pageY } }) {
    grab.current = { pageX, pageY, crop };
    onHold(handle);
  }

  function onDrag({ nativeEvent: { pageX, pageY } }) {
    const from = grab.current;
    onChange(
      handle.shift(from.crop, [(pageX - from.pageX) / size.width, (pageY - from.pageY) / size.height]),
    );
  }

  const offset = margin - TOUCH_TARGET / 2;
  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={text.handles[handle.name]}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={handle.isCorner || isUpright ? across : down}
      aria-valuetext={text.place(across, down)}
      accessibilityActions={handle.isCorner ? [...SWIPES, ...MOVES] : SWIPES}
      onAccessibilityAction={onAction}
      onKeyDown={onKeyDown}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={onGrab}
      onResponderMove={onDrag}
      onResponderRelease={() => onHold(null)}
      onResponderTerminate={() => onHold(null)}
      style={[styles.target, { left: offset + x * size.width, top: offset + y * size.height }]}
    >
      <View
        style={[styles.grip, handle.isCorner ? styles.corner : styles[isUpright ? 'upright' : 'level']]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    cursor: 'pointer',
    touchAction: 'none',
  },
  grip: {
    ...shadows.card,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: fixedColors.crop.line,
    backgroundColor: fixedColors.crop.grip,
  },
  corner: { width: 22, height: 22 },
  level: { width: 28, height: 11 },
  upright: { width: 11, height: 28 },
});
