import { findDamagedObjects } from './damagedObjects';
import { findPagesUsing } from './damagedPages';
import { SOUNDNESS_TESTS } from './soundData';

export { core } from './core';
export { thinImage } from './thinImage';

export function answerForWorker(handler) {
  handler.on('IsSoundImage', ({ type, bytes, runs }) => SOUNDNESS_TESTS[type](bytes, runs));
}

export function answerForDocument(handler, getManager) {
  handler.on('FindDamagedObjects', (runs) => findDamagedObjects(getManager(), runs));
  handler.on('FindPagesUsing', (objectNumbers) => findPagesUsing(getManager(), objectNumbers));
}
