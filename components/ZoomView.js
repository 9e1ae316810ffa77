import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_SCALE = 4;
const SWIPE_DISTANCE = 50;

/**
 * Fills its parent with its children, which a pinch or a double tap enlarges and a drag then moves. While
 * they are not enlarged, a swipe calls `onSwipe` with 1 for the next page or -1 for the one before.
 */
export function ZoomView({ style, onSwipe, children }) {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const zoom = useRef(null);

  function endDrag({ translationX, translationY }) {
    const isSwipe = Math.abs(translationX) > Math.max(SWIPE_DISTANCE, Math.abs(translationY));
    if (isSwipe && zoom.current?.getState().scale === 1) onSwipe?.(-Math.sign(translationX));
  }

  return (
    <View style={[styles.frame, style]} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ResumableZoom ref={zoom} onPanEnd={endDrag} maxScale={MAX_SCALE} style={StyleSheet.absoluteFill}>
        <View style={{ width, height }}>{children}</View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
