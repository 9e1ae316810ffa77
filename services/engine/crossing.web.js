// The engine's view is a part of the page, so bytes cross as they are.
import { readBytes } from '../files';

export const CROSSES_AS_TEXT = false;

// Posting a part of a buffer to a worker would copy all of it.
export const toEngine = async (source) => (typeof source === 'string' ? readBytes(source) : source.slice());

export const fromEngine = async (bytes) => bytes;
