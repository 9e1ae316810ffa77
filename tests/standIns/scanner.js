// With `globalThis.scannerStandIn` set to `{ files }`, the document camera gives those without a file chooser.
import { scanPages as choosePages } from '../../services/scanner';

export { clearLibraryCaches, findLeftoverScans } from '../../services/scanner';

export const scanPages = async () => globalThis.scannerStandIn ?? choosePages();
