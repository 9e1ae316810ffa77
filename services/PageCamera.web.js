// expo-camera's browser build cannot ask for more than 640 × 480 pixels, and mirrors a computer's camera.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { PAGE_SEARCH_SIDE } from '../config/scan';
import { longSideOf, withLongSide } from '../lib/pixels/resize';

export const HAS_TORCH = false;

export const GLANCE_REST_MS = 100;

const LARGEST = { facingMode: 'environment', resizeMode: 'none', width: 4096, height: 3072 };
const OBSTACLES = { NotAllowedError: 'denied', NotFoundError: 'missing' };

const shapeOf = (video) => ({ width: video.videoWidth, height: video.videoHeight });

async function frameOf(video, maxLongSide, quality) {
  const shape = shapeOf(video);
  const { width, height } = withLongSide(shape, Math.min(longSideOf(shape), maxLongSide));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { alpha: false }).drawImage(video, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

const controlsOf = (video) => ({
  take: () => frameOf(video.current, Infinity, 0.95),
  glance: async () => ({ uri: await frameOf(video.current, PAGE_SEARCH_SIDE, 0.85), turn: 0 }),
});

async function film(video, signal, onEnded) {
  const stream = await navigator.mediaDevices.getUserMedia({ video: LARGEST });
  const [track] = stream.getTracks();
  if (signal.aborted) return track.stop();
  signal.onabort = () => track.stop();
  track.onended = onEnded;
  video.srcObject = stream;
}

export function PageCamera({ ref, onReady, onObstacle, style }) {
  const video = useRef(null);
  const fail = useEffectEvent(({ name }) => onObstacle(OBSTACLES[name] ?? 'failed'));
  useImperativeHandle(ref, () => controlsOf(video), []);

  useEffect(() => {
    const controller = new AbortController();
    const onFailure = (cause) => fail(cause);
    film(video.current, controller.signal, onFailure).catch(onFailure);
    return () => controller.abort();
  }, []);

  const report = ({ target }) => target.readyState >= target.HAVE_CURRENT_DATA && onReady(shapeOf(target));
  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted
      aria-hidden
      onLoadedData={report}
      onResize={report}
      style={style}
    />
  );
}
