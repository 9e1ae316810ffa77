import { Unzlib } from 'fflate';
import { SHRINK } from '../../../config/shrink';
import { undoPredictor } from '../../pdf/predictor';
import { joinBytes } from './pieces';

// Deflate expands at most a thousandfold, so no step can overshoot the limit by much.
const STEP_BYTES = 32_768;

function inflate(bytes) {
  const pieces = [];
  let length = 0;
  const inflater = new Unzlib((piece) => {
    if ((length += piece.length) > SHRINK.maxInflatedBytes) throw new Error('Too large to inflate');
    pieces.push(piece);
  });
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    inflater.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  }
  return joinBytes(pieces);
}

/** Undoes the `packing` that `streamForEngine` describes, up to an image's own codec. Throws on damage. */
export const unpack = (bytes, { deflated, predictor = {} }) =>
  undoPredictor(deflated ? inflate(bytes) : bytes, predictor);
