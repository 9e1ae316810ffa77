import { useMemo, useRef } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { radius } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { deleteCode } from '../../jobs/codes/deleteCode';
import { reportError } from '../../jobs/reportError';
import { fieldsOf } from '../../lib/codes/fields';
import { formatDate } from '../../lib/format';
import { newestFirst } from '../../lib/ordering';
import { firstCharacters, singleLine } from '../../lib/text';
import { strings } from '../../locales';
import { codes } from '../../stores/codes';
import { CodeBadges } from './CodeBadges';

const words = strings.codes.history;
const SWIPE_WIDTH = 90;
const BIN_SIZE = 56;
const TITLE_CHARACTERS = 80;
const READER_ACTIONS = [{ name: 'delete', label: strings.common.delete }];

export function HistoryPane({ onOpen }) {
  const items = codes.useAll();
  const sorted = useMemo(() => newestFirst(items, 'createdAt'), [items]);
  return (
    <CardList
      items={sorted}
      renderCard={(item) => <HistoryCard item={item} onOpen={onOpen} />}
      empty={<EmptyState icon="time-outline" title={words.empty} message={words.emptyWhy} />}
    />
  );
}

function HistoryCard({ item, onOpen }) {
  const styles = useStyles();
  const title = firstCharacters(singleLine(fieldsOf(item)[0]?.text ?? item.value), TITLE_CHARACTERS);
  const remove = () => deleteCode(item).catch(reportError);
  // The end of a drag with a mouse, and a tap that closes the row, also count as presses.
  const isSwiped = useRef(false);
  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={(shown) => <Bin shown={shown} label={words.deleteCode(title)} onPress={remove} />}
    >
      <ListCard
        title={title}
        leading={
          <Icon name={item.format === 'qr' ? 'qr-code' : 'barcode-outline'} size={30} tone="secondary" />
        }
        badges={<CodeBadges kind={item.kind} format={item.format} />}
        caption={`${strings.codes.origins[item.origin]} ${formatDate(item.createdAt)}`}
        onPress={() => !isSwiped.current && onOpen(item.id)}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
      />
    </Swipeable>
  );
}

function Bin({ shown, label, onPress }) {
  const styles = useStyles();
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: Math.min(shown.value, 1) }] }));
  return (
    <Animated.View style={[styles.behind, growing]}>
      <IconButton icon="trash" tone="onAccent" label={label} onPress={onPress} style={styles.bin} />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The library's clipping would cut off the card's shadow.
  swipeable: { overflow: 'visible' },
  behind: { width: SWIPE_WIDTH, alignItems: 'center', justifyContent: 'center' },
  bin: { width: BIN_SIZE, height: BIN_SIZE, borderRadius: radius.round, backgroundColor: colors.error },
}));
