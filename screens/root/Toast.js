import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../components/Button';
import { IconDisc } from '../../components/Icon';
import { TONE_ICONS } from '../../components/Notice';
import { Text } from '../../components/Text';
import { radius, shadows, space } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles } from '../../hooks/useTheme';
import { useToastFloor } from '../../hooks/useToastFloor';
import { strings } from '../../locales';
import { hideToast } from '../../stores/overlays';

const VISIBLE_MS = { error: 10_000, other: 5000 };

export function Toast({ tone, title, detail, action }) {
  const styles = useStyles();
  const bottom = Math.max(useToastFloor(), useSafeAreaInsets().bottom) + space.md;

  useAnnouncement(detail ? `${title}. ${detail}` : title);
  useEffect(() => {
    const timer = setTimeout(hideToast, VISIBLE_MS[tone] ?? VISIBLE_MS.other);
    return () => clearTimeout(timer);
  }, [tone]);

  const act = () => {
    hideToast();
    action.onPress();
  };
  return (
    <Animated.View entering={FadeInDown.duration(200)} style={[styles.toast, { bottom }]}>
      <IconDisc name={TONE_ICONS[tone]} tone={tone} />
      <View accessible role={tone === 'error' ? 'alert' : 'status'} style={styles.texts}>
        <Text variant="chip">{title}</Text>
        {detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {action ? (
        <Button kind="plain" label={action.label} onPress={act} />
      ) : (
        <IconButton
          icon="close"
          size={20}
          tone="secondary"
          label={strings.common.dismiss}
          onPress={hideToast}
        />
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    ...shadows.raised,
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.section,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
}));
