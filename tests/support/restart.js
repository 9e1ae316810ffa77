import { launch, recoverAfterLaunch } from '../../jobs/launch';
import { powerOn } from './device';

/** A launch without screens, for tests of jobs. */
export async function restart() {
  powerOn();
  await launch();
  await recoverAfterLaunch();
}
