import { create } from 'zustand';
import { commit } from './commit';
import { createCollection } from './createCollection';

const ID = 'current';

/** A store of one record, such as the settings. Fields that were never set have their defaults. */
export function createSingleRecord(name, defaults, isValid) {
  const collection = createCollection({ name, isValid });
  const useStore = create(() => defaults);
  const withDefaults = ({ id, ...fields } = {}) => ({ ...defaults, ...fields });
  collection.useStore.subscribe(() => useStore.setState(withDefaults(collection.get(ID)), true));

  /** For `commit`. `fields` are those to set, or a function from the current values to them. */
  const changeFields = (fields) =>
    collection.change(ID, (stored) => ({
      ...stored,
      ...(typeof fields === 'function' ? fields(withDefaults(stored)) : fields),
      id: ID,
    }));

  const { load, hasNewer } = collection;
  const update = (fields) => commit(changeFields(fields));
  return { useStore, get: useStore.getState, load, hasNewer, changeFields, update };
}
