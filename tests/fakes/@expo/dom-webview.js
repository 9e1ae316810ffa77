import { useEffect, useImperativeHandle, useRef } from 'react';
import { connectToRendererThread, rendererFaults } from '../../support/pdfRenderer';
// Finishes what the screens leave under way when a test ends.
import '../../support/screenlessRenderer';

// Expo's wrapper asks where the page would be served from; nothing is loaded.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'file:///' }),
}));

/**
 * The web view that holds the PDF renderer. Expo's own wrapper talks to it, in Expo's messages; on the
 * other side, the app's renderer and pdf.js run in a thread and draw real pixels.
 */
export function WebView({ ref, ...props }) {
  const latest = useRef(props);
  const port = useRef(null);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    port.current = connectToRendererThread();
    port.current.on('message', (data) => latest.current.onMessage({ nativeEvent: { data } }));
    return () => port.current.close();
  }, []);

  useImperativeHandle(ref, () => ({
    injectJavaScript(script) {
      const request = /"task":"(\w+)"/.exec(script)?.[1];
      const fault = request && rendererFaults.next(request);
      if (!fault) return port.current.postMessage(script);
      if (fault !== 'killed') return;
      const ended = process.env.EXPO_OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';
      latest.current[ended]({ nativeEvent: {} });
    },
  }));

  return null;
}
