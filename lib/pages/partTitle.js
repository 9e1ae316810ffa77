import { strings } from '../../locales';
import { fittedTitle } from '../titles';

/** The title of one of the Documents that a long scan becomes; `index` counts from 0. */
export const partTitle = (title, index, parts) =>
  fittedTitle(title, parts > 1 ? strings.scan.partSuffix(index + 1, parts) : '');
