// A page of its own, so that the app is not running and cannot write meanwhile.
import { claimStorage, eraseEverything } from './state';

Promise.resolve(claimStorage() && eraseEverything())
  .catch(() => alert('A file is in use. Close the demo’s other tabs, then try again.'))
  .then(() => location.replace('/'));
