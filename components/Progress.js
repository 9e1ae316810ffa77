import { useEffect } from 'react';
import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { strings } from '../locales';
import { holdScreenOn } from '../services/keepAwake';
import { Button } from './Button';
import { Text } from './Text';

/** `progress` is `{ done, total }`, or null before the first step. The screen stays on while it shows. */
export function Progress({ label, progress, onCancel }) {
  const styles = useStyles();
  useEffect(() => holdScreenOn(), []);
  const percent = progress?.total ? Math.round((100 * progress.done) / progress.total) : 0;
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.meter}
      >
        <Text variant="label">{label}</Text>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${Math.max(percent, 2)}%` }]} />
        </View>
      </View>
      {onCancel && <Button kind="plain" label={strings.common.cancel} onPress={onCancel} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  meter: { flex: 1, gap: space.sm },
  track: { height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.primary },
}));
