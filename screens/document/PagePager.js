import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { PageStepper } from '../../components/PageStepper';
import { Touchable } from '../../components/Touchable';
import { radius, shadows, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { clamp } from '../../lib/numbers';
import { strings } from '../../locales';
import { SearchedPage } from '../text/SearchedPage';
import { LockedPages } from './LockedPages';

const { page, enlargePage, allPages } = strings.library.document;

export function PagePager(props) {
  const pages = <Pages {...props} />;
  return props.document.protection === 'password' ? (
    <LockedPages document={props.document}>{pages}</LockedPages>
  ) : (
    pages
  );
}

function Pages({ document, pageIndex, onShowPage, onShowAll }) {
  const styles = useStyles();
  const { find } = useLocalSearchParams();
  const list = useRef(null);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scrolledTo = useRef(0);
  const count = document.pageCount;
  const indexes = useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);

  useEffect(() => {
    if (!width) return;
    if (scrolledTo.current !== pageIndex) list.current.scrollToIndex({ index: pageIndex, animated: false });
    scrolledTo.current = pageIndex;
  }, [pageIndex, width]);

  function follow({ nativeEvent }) {
    if (!width) return;
    scrolledTo.current = clamp(Math.round(nativeEvent.contentOffset.x / width), 0, count - 1);
    onShowPage(scrolledTo.current);
  }

  return (
    <View style={styles.card}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <FlatList
          ref={list}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={indexes}
          keyExtractor={String}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onScroll={follow}
          scrollEventThrottle={50}
          style={styles.pages}
          renderItem={({ index }) => (
            <Touchable
              label={enlargePage(index + 1)}
              onPress={() =>
                router.navigate({
                  pathname: '/page',
                  params: { id: document.id, index, ...(find && { find }) },
                })
              }
              style={[styles.page, { width, height }]}
            >
              <SearchedPage document={document} index={index} label={page(index + 1, count)} />
            </Touchable>
          )}
        />
      </View>
      <PageStepper index={pageIndex} count={count} onChange={onShowPage}>
        <IconButton icon="grid-outline" size={20} tone="primary" label={allPages} onPress={onShowAll} />
      </PageStepper>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...shadows.section,
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.section,
    backgroundColor: colors.card,
  },
  stage: { flexGrow: 1, minHeight: 180, backgroundColor: colors.well },
  pages: { position: 'absolute', inset: 0 },
  page: { padding: space.md },
}));
