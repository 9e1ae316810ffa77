import { onNewDevice } from '../support/device';

/** The screen stays on while this holds any tag. */
export const screenHolds = new Set();

onNewDevice(() => screenHolds.clear());

export const activateKeepAwakeAsync = async (tag) => void screenHolds.add(tag);

export const deactivateKeepAwake = async (tag) => void screenHolds.delete(tag);
