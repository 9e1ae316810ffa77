import { Suspense, lazy, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ENGINE } from '../../config/engine';
import { RENDERER } from '../../config/pdfs';
import { useHiddenViews } from './connection';

// A view that runs out of memory dies with all that is in it, so each has its own.
const VIEWS = [
  { name: 'pdfRenderer', limits: RENDERER, Page: lazy(() => import('../pdfRenderer/RendererView')) },
  { name: 'engine', limits: ENGINE, Page: lazy(() => import('../engine/EngineView')) },
];

// An old web view cannot even parse the page's script, which therefore cannot report that itself.
const REPORT_SCRIPT_ERRORS = `addEventListener('error', function (event) {
  ReactNativeWebView.postMessage(JSON.stringify({ type: 'scriptError', data: event.message }));
});`;

function HiddenView({ name, limits, Page }) {
  const line = useHiddenViews((views) => views[name]?.line);
  const isBusy = useHiddenViews((views) => views[name]?.isBusy);

  useEffect(() => {
    if (!line || isBusy) return undefined;
    const timer = setTimeout(line.close, limits.idleMs);
    return () => clearTimeout(timer);
  }, [line, isBusy, limits]);

  useEffect(() => line?.close, [line]);

  if (!line) return null;
  const dom = {
    injectedJavaScriptBeforeContentLoaded: REPORT_SCRIPT_ERRORS,
    onMessage({ nativeEvent }) {
      const { type, data } = JSON.parse(nativeEvent.data);
      if (type === 'scriptError') line.actions.failedToStart(data);
    },
    // Expo would reload a view whose process has ended, but Android allows no further use of one.
    onContentProcessDidTerminate: line.close,
    onRenderProcessGone: line.close,
    style: styles.dot,
  };
  return (
    <View aria-hidden style={styles.hidden}>
      <Suspense>
        <Page key={line.id} {...line.actions} dom={dom} />
      </Suspense>
    </View>
  );
}

/** Keeps each web view mounted, out of sight, while it has work. */
export const HiddenViews = () => VIEWS.map((view) => <HiddenView key={view.name} {...view} />);

// A view without area, or outside the window, may be suspended.
const dot = { width: 1, height: 1 };
const styles = StyleSheet.create({
  dot,
  hidden: { ...dot, position: 'absolute', opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' },
});
