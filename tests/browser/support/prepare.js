import { findChromium } from '../../../scripts/support/chromium';
import { buildWeb } from '../../../scripts/support/webBuild';

/** A lone worker makes what it needs as it goes. Several would all start on the same build. */
export default function prepare({ workers }) {
  if (workers === 1) return;
  findChromium();
  buildWeb();
  buildWeb({ standIns: true });
}
