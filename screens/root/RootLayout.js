import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fonts, palettes } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { launch, recoverAfterLaunch } from '../../jobs/launch';
import { keepSearchIndex } from '../../jobs/search/keepIndex';
import { readInBackground } from '../../jobs/text/readInBackground';
import { describeError } from '../../lib/errors';
import { strings } from '../../locales';
import { HiddenViews } from '../../services/hiddenViews/HiddenViews';
import { dismissQuestions } from '../../stores/overlays';
import { BrokenScreen, ErrorBoundary } from './ErrorBoundary';
import { Failure } from './Failure';
import { IncomingImports } from './IncomingImports';
import { OverlayHost } from './OverlayHost';

preventAutoHideAsync();

const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
};

// From iOS 26 a swipe anywhere goes back, which would take drags from sliders, pagers and zoomed pages.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SCREEN_LISTENERS = { blur: Keyboard.dismiss, focus: dismissQuestions };

function useLaunch() {
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    if (!outcome)
      launch().then(
        () => setOutcome({}),
        (error) => setOutcome({ error }),
      );
    else if (!outcome.error) recoverAfterLaunch();
  }, [outcome]);
  return { outcome, retry: () => setOutcome(null) };
}

const LaunchFailure = ({ error, onRetry }) => (
  <Failure
    title={strings.common.errors.launch}
    message={describeError(error)}
    action={{ label: strings.common.tryAgain, onPress: onRetry }}
  />
);

function Screens() {
  useEffect(readInBackground, []);
  useEffect(keepSearchIndex, []);
  const colors = useColors();
  const base = colors === palettes.dark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, ...colors } }}>
      <HiddenViews />
      <ErrorBoundary>
        <OverlayHost>
          <Stack
            screenOptions={SCREEN_OPTIONS}
            screenListeners={SCREEN_LISTENERS}
            unstable_screenErrorBoundary={BrokenScreen}
          >
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          </Stack>
          <IncomingImports />
        </OverlayHost>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { outcome, retry } = useLaunch();
  const { background } = useColors();
  const isReady = !!outcome && (fontsLoaded || !!fontError);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style="auto" />
      {outcome.error ? <LaunchFailure error={outcome.error} onRetry={retry} /> : <Screens />}
    </GestureHandlerRootView>
  );
}
