import { useEffect, useImperativeHandle, useRef } from 'react';
import { openPage } from '../../support/views/threads';

// Expo's wrapper asks where the page would be served from; nothing is loaded.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'file:///' }),
}));

const ENDED = process.env.EXPO_OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';

/** The web view that holds the engine or the PDF renderer. Expo's own wrapper talks to it. */
export function WebView({ ref, ...props }) {
  const latest = useRef(props);
  const page = useRef(null);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const { source, injectedJavaScriptBeforeContentLoaded } = latest.current;
    page.current = openPage(source.uri.includes('EngineView') ? 'engine' : 'pdfRenderer', {
      injectedScript: injectedJavaScriptBeforeContentLoaded,
      onMessage: (data) => latest.current.onMessage({ nativeEvent: { data } }),
      onKilled: () => latest.current[ENDED]({ nativeEvent: {} }),
    });
    return page.current.close;
  }, []);

  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => page.current.injectJavaScript(script) }));

  return null;
}
