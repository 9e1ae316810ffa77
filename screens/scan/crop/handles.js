import { moveCorner, moveEdge } from '../../../lib/crop/editCrop';
import { edgesOf, middleOf, moved } from '../../../lib/crop/geometry';

const edge = (name, index) => ({
  name,
  placeOn: (crop) => middleOf(edgesOf(crop)[index]),
  inwardOn: (crop) => edgesOf(crop)[index].inward,
  shift: (crop, by) => moveEdge(crop, index, by),
});

const corner = (name, index) => ({
  name,
  isCorner: true,
  placeOn: (crop) => crop[index],
  inwardOn: (crop) => moved(edgesOf(crop)[index].inward, edgesOf(crop).at(index - 1).inward),
  shift: (crop, by) => moveCorner(crop, index, moved(crop[index], by)),
});

/** What a crop is dragged by. Corners come last, so that they lie on top where a crop is small. */
export const HANDLES = [
  ...['top', 'right', 'bottom', 'left'].map(edge),
  ...['topLeft', 'topRight', 'bottomRight', 'bottomLeft'].map(corner),
];
