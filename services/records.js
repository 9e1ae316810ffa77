import AsyncStorage from '@react-native-async-storage/async-storage';

// On a phone, multiGet compares each of its keys with all the others.
const READ_BATCH = 500;

let listing = null;

// Every store asks at launch; one trip to the database serves them all.
export function listKeys() {
  listing ??= AsyncStorage.getAllKeys().finally(() => (listing = null));
  return listing;
}

/** Pairs of key and text. */
export async function readRecords(keys) {
  const pairs = [];
  for (let start = 0; start < keys.length; start += READ_BATCH) {
    pairs.push(...(await AsyncStorage.multiGet(keys.slice(start, start + READ_BATCH))));
  }
  return pairs;
}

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
