import { View } from 'react-native';
import { radius, shadows, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { CardTitle } from './CardTitle';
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

/**
 * An item of a list: a `leading` picture with a `corner` over it, a title, `badges` and a caption, then
 * `trailing` controls. Children go under the title.
 */
export function ListCard({
  title,
  leading,
  leadingStyle,
  corner,
  badges,
  caption,
  trailing,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={[styles.item, props.checked && styles.checked, style]}>
      <Touchable style={styles.itemButton} {...props}>
        {leading && <View style={[styles.leading, leadingStyle]}>{leading}</View>}
        <View style={styles.texts}>
          <CardTitle title={title} />
          {children}
          {badges}
          {caption && (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          )}
        </View>
        {corner}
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
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.selected },
  itemButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm + 2 },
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
  texts: { flex: 1, gap: 2 },
}));
