import { SIMILAR_MAX_DISTANCE, SIMILAR_WINDOW_MS } from '../../config/cleanup';
import { hashDistance } from './perceptualHash';

// A bulk import can date thousands of photos to one minute, so sets are looked up, not searched.
// Hashes at most six bits apart agree on one of seven pieces.
const piecesOf = ([low, high]) =>
  [low, low >> 9, low >> 18, high, high >> 9, high >> 18, (low >>> 27) | ((high >>> 27) << 5)].map(
    (bits, place) => (place << 9) | (bits & 0x1ff),
  );

/**
 * Sets of photos that look like their set's first and were taken soon after it. Comparing with
 * the first alone keeps a slow pan from chaining unlike photos together. `photos` are oldest first.
 */
export function similarSets(photos) {
  const sets = [];
  const byPiece = [];
  for (const photo of photos) {
    const { hash, takenAt } = photo;
    const lists = piecesOf(hash).map((piece) => (byPiece[piece] ??= []));
    let number = sets.length;
    for (const firsts of lists) {
      while (takenAt - firsts[0]?.takenAt > SIMILAR_WINDOW_MS) firsts.shift();
      for (let at = 0; at < firsts.length; at++) {
        if (hashDistance(hash, firsts[at].hash) <= SIMILAR_MAX_DISTANCE)
          number = Math.min(number, firsts[at].number);
      }
    }
    const first = { hash, takenAt, number };
    if (number === sets.length) for (const firsts of lists) firsts.push(first);
    (sets[number] ??= []).push(photo);
  }
  return sets.filter((set) => set.length > 1);
}
