import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { REVIEW_PREVIEW } from '../../../config/scan';
import { radius, space, textScale } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { themedStyles } from '../../../hooks/useTheme';
import { useToastsAbove } from '../../../hooks/useToastFloor';
import { pagesOf } from '../../../lib/pages/pageList';
import { strings } from '../../../locales';
import { DraftPicture } from '../DraftPicture';

const text = strings.scan.camera;
const HEIGHT = 112;

export const RoundButton = (props) => <IconButton size={22} style={useStyles().round} {...props} />;

function SideButton({ caption, tone, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.side} {...props}>
      <View style={styles.tile}>{children}</View>
      <Text variant="chip" tone={tone} maxFontSizeMultiplier={textScale.inRow}>
        {caption}
      </Text>
    </Touchable>
  );
}

function ReviewButton({ pages, ...props }) {
  const styles = useStyles();
  useAnnouncement(strings.common.pages(pages.length));
  return (
    <View>
      <SideButton label={text.reviewPages(pages.length)} caption={text.review} tone="primary" {...props}>
        <View style={styles.thumbnail}>
          <DraftPicture page={pages.at(-1)} longSide={REVIEW_PREVIEW.tile} contentFit="cover" />
        </View>
      </SideButton>
      <View aria-hidden style={styles.count}>
        <Text variant="badge" tone="onAccent" centered maxFontSizeMultiplier={textScale.inRow}>
          {pages.length}
        </Text>
      </View>
    </View>
  );
}

export function ShutterBar({ draft, busy, isReady, onPick, onShoot, onReview }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useToastsAbove(bottom + HEIGHT);
  return (
    <View style={[styles.bar, { marginBottom: bottom }]}>
      <SideButton label={text.choose} caption={text.photos} disabled={busy} onPress={onPick}>
        <Icon name="images-outline" />
      </SideButton>
      <Touchable label={text.shutter} disabled={busy || !isReady} style={styles.shutter} onPress={onShoot}>
        <View style={styles.release} />
      </Touchable>
      {draft ? (
        <ReviewButton pages={pagesOf(draft)} disabled={busy} onPress={onReview} />
      ) : (
        <View style={styles.side} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  round: { borderRadius: radius.round, backgroundColor: colors.field },
  bar: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  side: { width: 88, alignItems: 'center', gap: space.xs },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  thumbnail: { width: '100%', height: '100%', overflow: 'hidden', borderRadius: radius.control },
  count: {
    position: 'absolute',
    top: -space.sm,
    right: space.md,
    pointerEvents: 'none',
    minWidth: 22,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.text,
  },
  release: { flex: 1, borderRadius: radius.round, backgroundColor: colors.text },
}));
