import { waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { device } from './device';

/** Waits for the share sheet, and takes what it was given. A ZIP also has its `files`, by name. */
export async function takeShared() {
  await waitFor(() => expect(device.shared).toHaveLength(1));
  const shared = device.shared.pop();
  return shared.name.endsWith('.zip')
    ? { ...shared, files: unzipSync(new Uint8Array(shared.bytes)) }
    : shared;
}
