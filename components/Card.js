import { View } from 'react-native';
import { radius, shadows, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A padded surface, with an uppercase heading if it has a `title`. */
export function Card({ title, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title && (
        <Text role="heading" variant="section" tone="secondary" style={styles.heading}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** An item of a list: a 60-point `leading` picture, a title, `badges` and a caption, then `trailing` controls. */
export function ListCard({ title, wrapsTitle, leading, badges, caption, trailing, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, style]}>
      <Touchable style={styles.itemButton} {...props}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <View style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={wrapsTitle ? undefined : 1}>
            {title}
          </Text>
          {badges}
          {caption && (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...shadows.section,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.section,
    backgroundColor: colors.card,
  },
  heading: { textTransform: 'uppercase', letterSpacing: 0.5 },
  item: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  itemButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md + 2 },
  leading: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  texts: { flex: 1, gap: space.xs },
}));
