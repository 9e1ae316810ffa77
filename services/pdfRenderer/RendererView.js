'use dom';

import { useServer } from '../hiddenViews/useServer';
import { serveRequests } from './view/serveRequests';
import { startPdfjs } from './view/startPdfjs';

const start = async (stopSignal) => serveRequests(await startPdfjs(stopSignal));

/** Shows nothing. On a phone this file and view/ run in a web view; in a browser, in the page itself. */
export default function RendererView(actions) {
  useServer(actions, start);
  return null;
}
