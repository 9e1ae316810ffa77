// Lets jobs use the engine and draw PDFs while no screens are mounted, and so no web views.
import { useHiddenViews } from '../../../services/hiddenViews/connection';
import { device } from '../device';
import { openPage } from './threads';

function serve(name, line) {
  async function onMessage(message) {
    const { uid, actionId, args } = JSON.parse(message).data;
    const outcome = await line.actions[actionId](...args).then(
      (result) => ({ result }),
      (error) => ({ error: { message: error.message } }),
    );
    page.injectJavaScript(
      `window.dispatchEvent(${JSON.stringify({ detail: { data: { uid, ...outcome } } })})`,
    );
  }

  const page = openPage(name, { onMessage, onKilled: line.close });
  const stop = useHiddenViews.subscribe(({ [name]: view }) => {
    if (view.line === line && view.isBusy) return;
    stop();
    page.close();
    line.close();
  });
}

// Loaded late, since most tests of jobs need nothing else of it.
const hasScreens = () =>
  device.isLaunching || !require('@testing-library/react-native/pure').screen.isDetached;

useHiddenViews.subscribe((views, before) => {
  for (const [name, { line }] of Object.entries(views)) {
    if (line && line !== before[name]?.line && !hasScreens()) serve(name, line);
  }
});
