import { CameraView } from 'expo-camera';
import pLimit from 'p-limit';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AppState } from 'react-native';

export const HAS_TORCH = true;

/** expo-camera hands over no preview frames, so a glance is a silent photograph, and dear. */
export const GLANCE_REST_MS = 500;

// The sensor's own shape. iOS cuts a photograph to the shape of the view.
const SHAPE = { width: 3, height: 4 };

// A photograph is upright however the phone is held, but the screen does not turn. By EXIF orientation.
const TURNS_TO_SCREEN = { 6: 0, 8: 180, 3: 270 };

function controlsOf(view) {
  // iOS refuses a photograph while it takes another.
  const inTurn = pLimit(1);
  // Android's processing would decode and encode all the pixels again, only to turn them.
  const shoot = (options) =>
    inTurn(() => view.current.takePictureAsync({ skipProcessing: true, ...options }));
  return {
    take: async () => (await shoot({ quality: 0.95 })).uri,
    async glance() {
      const { uri, exif, width, height } = await shoot({ quality: 0.4, shutterSound: false, exif: true });
      return { uri, turn: TURNS_TO_SCREEN[exif.Orientation] ?? (width > height ? 90 : 0) };
    },
  };
}

function RunningCamera({ ref, torch, onReady, onObstacle, style }) {
  const view = useRef(null);
  useImperativeHandle(ref, () => controlsOf(view), []);
  return (
    <CameraView
      ref={view}
      facing="back"
      ratio="4:3"
      animateShutter={false}
      enableTorch={torch}
      onCameraReady={() => onReady(SHAPE)}
      onMountError={() => onObstacle('failed')}
      style={style}
    />
  );
}

/**
 * The back camera. `onReady` is given the shape that the view should have, or null when it has stopped, and
 * `onObstacle` 'denied', 'missing' or 'failed'. While it is ready, `ref` has `take()`, which gives a photograph's
 * URI, and `glance()`, which gives a quick one's `uri` and the `turn` that lays it over the view. The caller
 * removes both.
 */
export function PageCamera({ onReady, ...props }) {
  // iOS stops the camera when the app is left, and a photograph asked of it then can crash the app.
  const [isAway, setAway] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => setAway(appState !== 'active'));
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    if (isAway) onReady(null);
  }, [isAway, onReady]);
  return isAway ? null : <RunningCamera onReady={onReady} {...props} />;
}
