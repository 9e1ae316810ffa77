import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radius, shadows, space, textScale } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { FloatingRow } from '../FloatingRow';

/** Takes the floating buttons' place while Documents are being selected. */
export function ActionBar({ actions }) {
  const styles = useStyles();
  return (
    <FloatingRow>
      <View style={styles.bar}>
        {actions.map(({ icon, tone = 'primary', ...action }) => (
          <Touchable key={action.label} style={styles.action} {...action}>
            <Icon name={icon} tone={tone} />
            <Text variant="badge" tone={tone} maxFontSizeMultiplier={textScale.inRow}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </FloatingRow>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...shadows.raised,
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  action: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
