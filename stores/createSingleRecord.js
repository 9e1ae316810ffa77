import { create } from 'zustand';
import { createCollection } from './createCollection';

const ID = 'current';

/** A store of one record, such as the settings. Fields that were never set have their defaults. */
export function createSingleRecord(name, defaults, isValid) {
  const collection = createCollection({ name, isValid });
  const useStore = create(() => defaults);
  const withDefaults = ({ id, ...fields } = {}) => ({ ...defaults, ...fields });
  collection.useStore.subscribe(() => useStore.setState(withDefaults(collection.get(ID)), true));

  /** `change` is the fields to set, or a function from the current values to them. */
  const update = (change) =>
    collection.write(ID, (stored) => ({
      ...stored,
      ...(typeof change === 'function' ? change(withDefaults(stored)) : change),
      id: ID,
    }));

  return { useStore, get: useStore.getState, load: collection.load, update };
}
