import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { fixedColors, palettes, space, textScale, TOUCH_TARGET } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackgroundWork } from '../../../hooks/useBackgroundWork';
import { useHoldsReading } from '../../../hooks/useHoldsReading';
import { photographPage } from '../../../jobs/scan/photographPage';
import { watchForPage } from '../../../jobs/scan/watchForPage';
import { inPixels } from '../../../lib/crop/geometry';
import { strings } from '../../../locales';
import { haptics } from '../../../services/haptics';
import { HAS_TORCH, PageCamera } from '../../../services/PageCamera';
import { FittedBox } from '../FittedBox';
import { PageOutline } from '../PageOutline';
import { RoundButton, ShutterBar } from './ShutterBar';

const text = strings.scan.camera;
const USUAL_SHAPE = { width: 3, height: 4 };

/** The viewfinder and its controls. `onShoot` is given a job that takes the photograph. */
export function LiveCamera({ onShoot, onObstacle, ...controls }) {
  const camera = useRef(null);
  const [shape, setShape] = useState(null);
  const [page, setPage] = useState(null);
  const [torch, setTorch] = useState(false);
  const blink = useSharedValue(0);
  const sight = page?.isSure ? 'sure' : 'unsure';
  useHoldsReading();
  useBackgroundWork(useIsFocused() && !!shape, (signal) => watchForPage(camera.current, setPage, signal));
  useAnnouncement(page?.isSure && text.hints.sure);

  async function shoot(options) {
    const photo = await photographPage(camera.current, options);
    blink.set(withSequence(withTiming(0.8, { duration: 40 }), withTiming(0)));
    haptics.success();
    return [photo];
  }

  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <RoundButton icon="close" label={strings.common.close} onPress={goBack} />
        <Text
          variant="chip"
          centered
          role="status"
          maxFontSizeMultiplier={textScale.inRow}
          style={styles.hint}
        >
          {text.hints[shape ? sight : 'starting']}
        </Text>
        <View style={styles.side}>
          {HAS_TORCH && (
            <RoundButton
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              color={torch ? fixedColors.crosshair : undefined}
              role="switch"
              checked={torch}
              label={text.torch}
              onPress={() => setTorch(!torch)}
            />
          )}
        </View>
      </View>
      <FittedBox shape={shape ?? USUAL_SHAPE}>
        {(size) => (
          <View style={size}>
            <PageCamera ref={camera} torch={torch} onReady={setShape} onObstacle={onObstacle} style={size} />
            {shape && page && (
              <PageOutline
                points={inPixels(page.corners, size)}
                size={size}
                {...fixedColors.pageInView[sight]}
              />
            )}
            <Animated.View style={[StyleSheet.absoluteFill, styles.blink, { opacity: blink }]} />
          </View>
        )}
      </FittedBox>
      <ShutterBar {...controls} isReady={!!shape} onShoot={() => onShoot(shoot)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  hint: { flex: 1 },
  side: { width: TOUCH_TARGET },
  blink: { backgroundColor: palettes.dark.background, pointerEvents: 'none' },
});
