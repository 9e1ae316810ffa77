import { router } from 'expo-router';
import { termsOf } from '../../lib/words/matching';

/** Opens a record from a list, and has its screen `find` what the list was searched for. */
export const openFound = (pathname, { id }, query) =>
  router.navigate({ pathname, params: { id, ...(query.trim() && { find: termsOf(query).join(' ') }) } });
