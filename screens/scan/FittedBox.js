import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Takes the room left, and centres `children(size)`: the largest size of a `shape` that leaves a `margin`. */
export function FittedBox({ shape, margin = 0, children }) {
  const window = useWindowDimensions();
  const [room, setRoom] = useState(null);
  const scaleFor = (side) => Math.max(1, (room ?? window)[side] - 2 * margin) / shape[side];
  const scale = Math.min(scaleFor('width'), scaleFor('height'));
  return (
    <View
      style={[styles.room, !room && styles.unmeasured]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {children({ width: shape.width * scale, height: shape.height * scale })}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  unmeasured: { opacity: 0 },
});
