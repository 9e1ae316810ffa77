import { Suspense, lazy, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { RENDERER } from '../config/pdfs';
import { useRenderer } from './pdfRenderer/connection';

const RendererView = lazy(() => import('./pdfRenderer/RendererView'));

/** Keeps the renderer's view mounted, out of sight, while it has work. */
export function PdfRendererHost() {
  const line = useRenderer((state) => state.line);
  const busy = useRenderer((state) => state.busy);

  useEffect(() => {
    if (!line || busy) return undefined;
    const timer = setTimeout(line.close, RENDERER.idleMs);
    return () => clearTimeout(timer);
  }, [line, busy]);

  useEffect(() => line?.close, [line]);

  if (!line) return null;
  // Expo would reload a view whose process has ended, but Android allows no further use of one.
  const dom = {
    onContentProcessDidTerminate: line.close,
    onRenderProcessGone: line.close,
    style: styles.dot,
  };
  return (
    <View aria-hidden style={styles.hidden}>
      <Suspense>
        <RendererView key={line.id} exchange={line.exchange} readRange={line.readRange} dom={dom} />
      </Suspense>
    </View>
  );
}

// A view without area, or outside the window, may be suspended.
const dot = { width: 1, height: 1 };
const styles = StyleSheet.create({
  dot,
  hidden: { ...dot, position: 'absolute', opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' },
});
