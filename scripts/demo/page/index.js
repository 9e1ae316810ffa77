// Runs in the demo's page, ahead of the app.
import { showControls } from './controls';
import { connectDevices } from './devices';
import { connectStandIns } from './standIns';
import { claimStorage } from './state';

if (claimStorage()) {
  connectStandIns();
  connectDevices();
  showControls();
} else {
  window.stop();
  location.replace('/demo/taken.html');
}
