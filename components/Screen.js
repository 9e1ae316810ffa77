import { LinearGradient } from 'expo-linear-gradient';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, textScale, TOUCH_TARGET } from '../constants/theme';
import { themedStyles, useColors } from '../hooks/useTheme';
import { useToastsAbove } from '../hooks/useToastFloor';
import { strings } from '../locales';
import { useOverlays } from '../stores/overlays';
import { IconButton } from './Button';
import { Footer } from './Footer';
import { Text } from './Text';

/** A screen opened from a link or a reload has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

function Frame({ overlay, children }) {
  const styles = useStyles();
  const hasDialog = useOverlays(({ dialogs }) => dialogs.length > 0);
  return (
    <View style={styles.frame}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!overlay && !hasDialog}
        collapsable={false}
        style={styles.fill}
        aria-hidden={!!overlay}
        inert={!!overlay}
      >
        {children}
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

function Body({ scroll, endsInField, bottomInset, children }) {
  const styles = useStyles();
  const scroller = useRef(null);
  const lastHeight = useRef(0);
  // iOS does not scroll to a multiline field when the keyboard takes the room.
  const showEndIfShrunk = ({ nativeEvent: { layout } }) => {
    if (layout.height < lastHeight.current) scroller.current.scrollToEnd();
    lastHeight.current = layout.height;
  };
  if (!scroll) return <View style={styles.fill}>{children}</View>;
  return (
    <ScrollView
      ref={scroller}
      onLayout={endsInField ? showEndIfShrunk : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom: space.lg + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

/** iOS's swipe from the edge would take the screen away from under an open sheet and its job. */
function useSwipeBackOff(isOff) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isOff) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isOff]);
}

/**
 * A pushed screen. `action` sits at the header's right, `footer` is pinned below, and `overlay` is an
 * open Sheet. With `scroll={false}` and no footer, the content keeps clear of the bottom inset itself.
 * `endsInField` keeps the end of the content above the keyboard.
 */
export function Screen({
  title,
  onBack = goBack,
  action,
  footer,
  overlay,
  scroll = true,
  endsInField,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useSwipeBackOff(!!overlay);
  return (
    <Frame overlay={overlay}>
      <View style={[styles.header, { paddingTop: insets.top + space.sm }]}>
        <IconButton icon="arrow-back" label={strings.common.back} onPress={onBack} />
        <Text
          role="heading"
          variant="header"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={textScale.inRow}
          style={styles.fill}
        >
          {title}
        </Text>
        <View style={styles.action}>{action}</View>
      </View>
      <Body scroll={scroll} endsInField={endsInField} bottomInset={footer ? 0 : insets.bottom}>
        {children}
      </Body>
      {footer && <Footer>{footer}</Footer>}
    </Frame>
  );
}

/** A tab's screen, with a large title and an `action` beside it. In a tab, the bottom inset includes the tab bar. */
export function TabScreen({ title, action, overlay, scroll = true, children }) {
  const styles = useStyles();
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  // A sheet left open in another tab would still take Android's Back.
  const isFocused = useIsFocused();
  useToastsAbove(insets.bottom);
  return (
    <Frame overlay={isFocused && overlay}>
      <View style={[styles.tabHeader, { paddingTop: insets.top + space.md }]}>
        <Text
          role="heading"
          variant="tabTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={textScale.inRow}
          style={styles.fill}
        >
          {title}
        </Text>
        {action}
        {scroll && <LinearGradient colors={[background, `${background}00`]} style={styles.fade} />}
      </View>
      <Body scroll={scroll} bottomInset={insets.bottom}>
        {children}
      </Body>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  action: { minWidth: TOUCH_TARGET },
  tabHeader: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  fade: { position: 'absolute', top: '100%', left: 0, right: 0, height: space.md, pointerEvents: 'none' },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
}));
