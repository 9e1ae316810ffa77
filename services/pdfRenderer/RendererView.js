'use dom';

import { useEffect, useState } from 'react';
import { serveRequests } from './view/serveRequests';
import { startPdfjs } from './view/startPdfjs';

/** Shows nothing. On a phone this file and view/ run in a web view; in a browser, in the page itself. */
export default function RendererView({ exchange, readRange }) {
  // Expo makes new proxies of the same functions at each update, which must not restart the work.
  const [app] = useState({ exchange, readRange });

  useEffect(() => {
    const { stop, ...environment } = startPdfjs();
    serveRequests(environment, app);
    return stop;
  }, [app]);

  return null;
}
