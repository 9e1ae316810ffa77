'use dom';

import { startEngine } from '../../engine/startEngine';
import packed from '../../generated/engine.json';
import { useServer } from '../hiddenViews/useServer';

const start = (stopSignal) => startEngine(packed.worker, stopSignal);

/** Shows nothing. On a phone this file and engine/ run in a web view; in a browser, in the page itself. */
export default function EngineView(actions) {
  useServer(actions, start);
  return null;
}
