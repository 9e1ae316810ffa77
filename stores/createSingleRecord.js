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

  /** Takes over those of `fields` that were never set here. */
  function fillIn(fields) {
    const known = Object.entries(fields).filter(([field]) => Object.hasOwn(defaults, field));
    return collection.write(ID, (stored) => ({ ...Object.fromEntries(known), ...stored, id: ID }));
  }

  const { load, hasNewer, decode } = collection;
  return {
    useStore,
    get: useStore.getState,
    /** The record without its defaults. */
    chosen: () => collection.get(ID) ?? { id: ID },
    update: (fields) => commit(changeFields(fields)),
    changeFields,
    decode,
    fillIn,
    hasNewer,
    load,
  };
}
