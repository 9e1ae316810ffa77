import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { formatDate } from '../lib/format';
import { ListCard } from './Card';
import { DocumentBadges } from './DocumentBadges';
import { PagePicture } from './PagePicture';
import { Text } from './Text';

const TICK = 28;

function Tick({ place }) {
  const styles = useStyles();
  return (
    <View style={[styles.tick, place > 0 && styles.ticked]}>
      {place > 0 && (
        <Text variant="badge" tone="onAccent" allowFontScaling={false}>
          {place}
        </Text>
      )}
    </View>
  );
}

/** A Document in a list. With a `place` it is a checkbox: 0 is unticked, and from 1 it counts those picked. */
export function DocumentCard({ document, place, ...props }) {
  const styles = useStyles();
  const isChoice = place !== undefined;
  return (
    <ListCard
      {...(isChoice && { role: 'checkbox', checked: place > 0 })}
      title={document.title}
      leading={
        <PagePicture document={document} size="thumbnail" contentFit="cover" contentPosition="top left" />
      }
      leadingStyle={styles.page}
      corner={isChoice && <Tick place={place} />}
      badges={<DocumentBadges document={document} />}
      caption={formatDate(document.updatedAt)}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  page: { width: 68, height: 88 },
  tick: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    minWidth: TICK,
    height: TICK,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.tertiary,
    backgroundColor: colors.card,
  },
  ticked: { borderColor: colors.selected, backgroundColor: colors.primary },
}));
