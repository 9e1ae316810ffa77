const KEY = 'demo';

const DEFAULTS = {
  camera: 'sample',
  microphone: 'sample',
  speech: '',
  photoAccess: 'all',
  store: 'success',
  plan: 'none',
  deletedPhotos: [],
};

/** What the controls are set to, and what has become of the stand-ins. It outlives a reload. */
export const state = { ...DEFAULTS, ...JSON.parse(localStorage.getItem(KEY)) };

export const change = (changes) => localStorage.setItem(KEY, JSON.stringify(Object.assign(state, changes)));

export const appRecords = () => Object.entries(localStorage).filter(([key]) => key !== KEY);

/** Marks this address's storage as the demo's, unless it holds data that the demo did not make. */
export function claimStorage() {
  const isOurs = localStorage.length === 0 || localStorage.getItem(KEY) !== null;
  if (isOurs) change({});
  return isOurs;
}

export async function eraseEverything() {
  const root = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(root.keys())) await root.removeEntry(name, { recursive: true });
  localStorage.clear();
  change(DEFAULTS);
}
