import { waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { device, filesOnDisk } from './device';

export const unzip = (bytes) => unzipSync(new Uint8Array(bytes));

export const scratchFiles = () => filesOnDisk('cache').filter((path) => path.startsWith('scratch'));

/** Waits for the share sheet, and takes what it was given. A ZIP also has its `files`, by name. */
export async function takeShared() {
  await waitFor(() => expect(device.shared).toHaveLength(1));
  const shared = device.shared.pop();
  return shared.name.endsWith('.zip') ? { ...shared, files: unzip(shared.bytes) } : shared;
}
