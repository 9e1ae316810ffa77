import { Text } from '../../components/Text';
import { fonts } from '../../constants/theme';
import { useLoaded } from '../../hooks/useLoaded';
import { themedStyles } from '../../hooks/useTheme';
import { findMatch } from '../../jobs/search/findMatch';
import { textUriOf } from '../../lib/words/searchRecords';
import { strings } from '../../locales';

export function useMatch(record, query) {
  const uri = textUriOf(record);
  return useLoaded(uri && query?.trim() && `${uri} ${query}`, () => findMatch(record, query));
}

/** The line of a Document's or a Recording's text that a search found. */
export function Excerpt({ record, query }) {
  const styles = useStyles();
  const match = useMatch(record, query);
  if (!match) return null;
  const marked = (word, index) => (
    <Text key={index} variant="caption" style={styles.match}>
      {word}
    </Text>
  );
  return (
    <Text variant="caption" tone="secondary" numberOfLines={2}>
      {record.pageCount > 1 && strings.text.onPage(match.index + 1)}
      {match.excerpt.flatMap(({ word, isMatch }, index) => [
        index > 0 && ' ',
        isMatch ? marked(word, index) : word,
      ])}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  match: { fontFamily: fonts.semibold, backgroundColor: colors.found },
}));
