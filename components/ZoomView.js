import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_SCALE = 4;

/** Fills its parent with its children, which a pinch or a double tap enlarges and a drag then moves. */
export function ZoomView({ style, children }) {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  return (
    <View style={[styles.frame, style]} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ResumableZoom maxScale={MAX_SCALE} style={StyleSheet.absoluteFill}>
        <View style={{ width, height }}>{children}</View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
