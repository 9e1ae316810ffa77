import { checksum } from './checksum';
import { compareWriting } from './compareWriting';
import { encodeCrop } from './encodeCrop';
import { encodePicture } from './encodePicture';
import { findCorners } from './findCorners';
import { recodeBilevel } from './recodeBilevel';
import { recodeMask, recodePicture } from './recodePicture';
import { deflateStreams, readContents } from './streams';
import { readText } from './readText';

/**
 * What `runInEngine` can run. A task is `(params, { read }) => result`, where `read(name)` resolves with
 * the bytes of one of the request's files. The result is an object of JSON values and Uint8Arrays. What a
 * task keeps in its module lasts as long as its worker.
 */
export const TASKS = {
  checksum,
  compareWriting,
  deflateStreams,
  encodeCrop,
  encodePicture,
  findCorners,
  readContents,
  recodeBilevel,
  recodeMask,
  recodePicture,
  readText,
};
