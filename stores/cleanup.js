import { create } from 'zustand';
import { findGroups } from '../lib/likeness/findGroups';

const grouped = (assets) => ({ assets, groups: findGroups(assets, new Date().toISOString()) });

/**
 * The last scan of the photo library, in memory only. `status` is idle, denied, scanning, stopped or
 * done; `progress` is `{ stage, done, total }`; `assets` are those examined so far.
 */
export const useCleanup = create(() => ({
  status: 'idle',
  isLimited: false,
  progress: null,
  skipped: { inCloud: 0, unreadable: 0 },
  ...grouped([]),
}));

export const resetCleanup = (fields) => useCleanup.setState({ ...useCleanup.getInitialState(), ...fields });

export const addAssets = (found) => useCleanup.setState(({ assets }) => grouped(assets.concat(found)));

/** An asset that was deleted meanwhile stays deleted. */
export function updateAssets(changed) {
  const byId = new Map(changed.map((asset) => [asset.id, asset]));
  useCleanup.setState(({ assets }) => grouped(assets.map((asset) => byId.get(asset.id) ?? asset)));
}

export const removeAssets = (ids) =>
  useCleanup.setState(({ assets }) => grouped(assets.filter(({ id }) => !ids.has(id))));
