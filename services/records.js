import AsyncStorage from '@react-native-async-storage/async-storage';

let listing = null;

// Every store asks at launch; one trip to the database serves them all.
export function listKeys() {
  listing ??= AsyncStorage.getAllKeys().finally(() => (listing = null));
  return listing;
}

/** Pairs of key and text. */
export const readRecords = async (keys) => (keys.length ? AsyncStorage.multiGet(keys) : []);

const put = (key, text) => (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));

/** Stores the text, or removes the key when it is null. A failure leaves `previous` in force. */
export async function writeRecord(key, text, previous = null) {
  try {
    await put(key, text);
  } catch (error) {
    // iOS keeps a failed change in memory, and would save it along with the next one.
    await put(key, previous).catch(() => {});
    throw error;
  }
}
