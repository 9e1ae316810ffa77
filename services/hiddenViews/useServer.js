import { useEffect, useState } from 'react';
import { serve } from '../../engine/bridge/serve';

/** The whole of a hidden view's page: serves the app, whose `actions` are its props, while it is mounted. */
export function useServer(actions, start) {
  // Expo makes new proxies of the same functions at each update, which must not restart the work.
  const [app] = useState(actions);

  useEffect(() => {
    const mounted = new AbortController();
    serve(app, () => start(mounted.signal));
    return () => mounted.abort();
  }, [app, start]);
}
