import { blackAndWhite } from '../../lib/bilevel/blackAndWhite';
import { enhance } from '../../lib/picture/enhance';
import { toGray } from '../../lib/pixels/gray';

/** Each takes a picture and gives one of the same size. */
export const FILTERS = {
  original: (picture) => picture,
  enhance,
  gray: toGray,
  bw: blackAndWhite,
};
