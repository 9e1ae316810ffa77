/** The least whole number up to `most` that `holds`, given that every larger one does too; else `most`. */
export function firstWhere(most, holds) {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
