import { Platform } from 'react-native';
import { device, operate } from '../../support/device';

const isIos = Platform.OS === 'ios';

// iOS changes its table in memory and then rewrites the whole of it; Android has transactions.
async function change(name, grows, apply) {
  operate(name, { grows, halfDone: isIos ? apply : undefined }, () => {
    apply();
    device.savedRecords = new Map(device.records);
  });
}

export default {
  getAllKeys: async () => operate('list records', {}, () => Array.from(device.records.keys())),
  multiGet: jest.fn(async (keys) =>
    operate('read records', {}, () => keys.map((key) => [key, device.records.get(key) ?? null])),
  ),
  setItem: (key, text) => change(`set ${key}`, true, () => device.records.set(key, text)),
  removeItem: (key) => change(`remove ${key}`, isIos, () => device.records.delete(key)),
};
