import { useWindowDimensions, View } from 'react-native';
import { ActionButton, ActionRow } from '../../components/Button';
import { PageStepper } from '../../components/PageStepper';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { ZoomView } from '../../components/ZoomView';
import { REVIEW_PREVIEW } from '../../config/scan';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { reportError } from '../../jobs/reportError';
import { filterPage, rotatePage } from '../../jobs/scan/editDraft';
import { isImagePage } from '../../lib/pages/pageList';
import { strings } from '../../locales';
import { DraftPicture } from './DraftPicture';
import { PageMoves } from './PageMoves';

const { common } = strings;
const { review, filters, crop } = strings.scan;

// The picture takes the height that the controls leave.
const [CONTROLS_HEIGHT, MIN_PICTURE_HEIGHT] = [420, 190];

/** One page, large enough to check, with all that can be done to it. `onOpen(id)` turns to another. */
export function PageSheet({ draftId, pages, index, onOpen, onCrop, onRetake, onDelete, onClose }) {
  const styles = useStyles();
  const height = Math.max(MIN_PICTURE_HEIGHT, useWindowDimensions().height - CONTROLS_HEIGHT);
  const page = pages[index];
  const turnTo = (next) => pages[next] && onOpen(pages[next].id);
  const closingFor = (action) => () => {
    onClose();
    action(page.id);
  };
  return (
    <Sheet title={review.page(index + 1)} enableContentPanningGesture={false} onClose={onClose}>
      <View style={pages.length > 1 && styles.withStepper}>
        <View style={[styles.picture, { height }]}>
          <ZoomView key={page.id} onSwipe={(step) => turnTo(index + step)}>
            <DraftPicture
              page={page}
              longSide={REVIEW_PREVIEW.sheet}
              allowDownscaling={false}
              label={review.preview(index + 1)}
            />
          </ZoomView>
        </View>
        <PageStepper index={index} count={pages.length} onChange={turnTo} />
      </View>
      {isImagePage(page) && (
        <Segments
          label={review.filterOne}
          options={filters}
          value={page.filter}
          onChange={(filter) => filterPage(draftId, page.id, filter).catch(reportError)}
        />
      )}
      <ActionRow>
        {isImagePage(page) && <ActionButton icon="crop" label={crop.open} onPress={onCrop} />}
        <ActionButton
          repeats
          icon="refresh"
          label={review.rotate}
          onPress={() => rotatePage(draftId, page.id).catch(reportError)}
        />
        <ActionButton icon="camera-outline" label={review.retake} onPress={closingFor(onRetake)} />
        <ActionButton
          icon="trash-outline"
          tone="error"
          label={common.delete}
          onPress={closingFor(onDelete)}
        />
      </ActionRow>
      {pages.length > 1 && (
        <PageMoves draftId={draftId} pageId={page.id} index={index} count={pages.length} />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.well },
  withStepper: { marginBottom: -space.md },
}));
