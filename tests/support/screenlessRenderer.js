import { screen } from '@testing-library/react-native';
import { useRenderer } from '../../services/pdfRenderer/connection';
import { device } from './device';
import { connectToRendererThread } from './pdfRenderer';

// Importing this lets jobs draw PDFs while no screens are mounted, and so no host for the web view.

function serve(line) {
  const port = connectToRendererThread();
  port.on('message', async (message) => {
    const { uid, actionId, args } = JSON.parse(message).data;
    const outcome = await line[actionId](...args).then(
      (result) => ({ result }),
      (error) => ({ error: { message: error.message } }),
    );
    port.postMessage(`window.dispatchEvent(${JSON.stringify({ detail: { data: { uid, ...outcome } } })})`);
  });
  const stop = useRenderer.subscribe((state) => {
    if (state.line === line && state.busy) return;
    stop();
    port.close();
    line.close();
  });
}

useRenderer.subscribe(({ line }, before) => {
  if (line && line !== before.line && screen.isDetached && !device.isLaunching) serve(line);
});
