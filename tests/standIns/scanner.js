// With `globalThis.scannerStandIn` set to `{ seesSamples: true }`, there is a document camera, which gives
// the sample photos.
import { listSamplePhotos } from '../../services/samplePhotos';
import { scanPages as scanInBrowser } from '../../services/scanner';

export { clearLibraryCaches, findLeftoverScans } from '../../services/scanner';

export const scanPages = async () =>
  globalThis.scannerStandIn?.seesSamples ? { files: await listSamplePhotos() } : scanInBrowser();
