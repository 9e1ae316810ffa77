import { EmptyState } from '../../components/EmptyState';
import { strings } from '../../locales';

const { noMatches, noMatchesHint } = strings.library.home;

export const NoMatches = ({ isSearching }) =>
  isSearching ? (
    <EmptyState icon="search-outline" title={strings.text.searching} />
  ) : (
    <EmptyState icon="search-outline" title={noMatches} message={noMatchesHint} />
  );
