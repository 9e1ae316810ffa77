import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { ZoomView } from '../../components/ZoomView';
import { REVIEW_PREVIEW } from '../../config/scan';
import { radius } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { reportError } from '../../jobs/reportError';
import { filterPage, movePage, rotatePage } from '../../jobs/scan/editDraft';
import { movesFrom } from '../../lib/pages/pageOrder';
import { strings } from '../../locales';
import { DraftPicture } from './DraftPicture';

const { review, filters } = strings.scan;

const MOVE_ICONS = {
  first: 'play-skip-back-outline',
  earlier: 'arrow-back',
  later: 'arrow-forward',
  last: 'play-skip-forward-outline',
};

/** One page, large enough to check, with its own filter and the moves that need no dragging. */
export function PageSheet({ draftId, pages, index, onClose }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const page = pages[index];
  const moves = new Map(movesFrom(index, pages.length));
  return (
    <Sheet
      title={review.pageOf(index + 1, pages.length)}
      enableContentPanningGesture={false}
      onClose={onClose}
    >
      <View style={[styles.picture, { height: height * 0.52 }]}>
        <ZoomView>
          <DraftPicture
            page={page}
            longSide={REVIEW_PREVIEW.sheet}
            allowDownscaling={false}
            label={review.preview(index + 1)}
          />
        </ZoomView>
      </View>
      <Segments
        label={review.filterOne}
        options={filters}
        value={page.filter}
        onChange={(filter) => filterPage(draftId, page.id, filter).catch(reportError)}
      />
      <View style={styles.tools}>
        {Object.entries(MOVE_ICONS).map(([name, icon]) => (
          <IconButton
            repeats
            key={name}
            icon={icon}
            tone="primary"
            label={review.moves[name]}
            disabled={!moves.has(name)}
            onPress={() => movePage(draftId, page.id, moves.get(name)).catch(reportError)}
          />
        ))}
        <IconButton
          repeats
          icon="refresh"
          tone="primary"
          label={review.rotate}
          onPress={() => rotatePage(draftId, page.id).catch(reportError)}
        />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.well },
  tools: { flexDirection: 'row', justifyContent: 'space-around' },
}));
