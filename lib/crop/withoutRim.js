import { intoPicture } from './editCrop';
import { cornersOf, edgesOf, inFractions, inPixels, moved } from './geometry';

// Of the picture's short side: about half a millimetre of an A4 page that fills most of it.
const RIM = 1 / 500;

const isOnBorder = ({ from, to }) => from.some((part, axis) => part % 1 === 0 && part === to[axis]);

/**
 * A crop less the rim in which paper blurs into desk, which would draw a line around the page. An edge on the
 * picture's border has no such rim.
 */
export function withoutRim(crop, picture) {
  const rims = edgesOf(crop).map((edge) =>
    isOnBorder(edge) ? 0 : RIM * Math.min(picture.width, picture.height),
  );
  const edges = edgesOf(inPixels(crop, picture)).map((edge, at) => ({
    ...edge,
    from: moved(edge.from, edge.inward, rims[at]),
  }));
  return inFractions(cornersOf(edges), picture).map(intoPicture);
}
