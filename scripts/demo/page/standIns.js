// Drives tests/standIns from the demo's controls, through the globals that browser tests set.
import { addressOf, photos } from './samples';
import { change, state } from './state';

export const remainingPhotos = () => photos.filter(({ name }) => !state.deletedPhotos.includes(name));

const photoLibrary = {
  get access() {
    return state.photoAccess;
  },
  get assets() {
    return remainingPhotos().map((photo) => ({ ...photo, id: addressOf(photo) }));
  },
  set assets(kept) {
    const names = photos.map(({ name }) => name);
    change({ deletedPhotos: names.filter((name) => !kept.some((asset) => asset.name === name)) });
  },
};

export const connectStandIns = () =>
  Object.defineProperties(globalThis, {
    photoLibraryStandIn: { value: photoLibrary },
    scannerStandIn: { get: () => ({ seesSamples: state.camera === 'sample' }) },
    speechStandIn: { get: () => ({ problem: state.speech || null }) },
    billingStandIn: {
      get: () => ({ result: state.store, plan: state.plan }),
      set: ({ plan }) => change({ plan }),
    },
  });
