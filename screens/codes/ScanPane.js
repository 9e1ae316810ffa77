import { useEffect, useState } from 'react';
import { AppState, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PermissionNeeded } from '../../components/PermissionNeeded';
import { Text } from '../../components/Text';
import { palettes, radius, space } from '../../constants/theme';
import { strings } from '../../locales';
import { isCameraAllowed, requestCamera } from '../../services/cameraPermission';
import { CodeCamera } from '../../services/CodeCamera';
import { prepareDecoder } from '../../services/codeDecoder';
import { AimingFrame } from './AimingFrame';

const words = strings.codes.scan;

/** The camera's state is 'starting', 'ready', 'denied' or 'failed'. */
function useCamera() {
  const [state, setState] = useState('starting');

  useEffect(() => {
    if (state !== 'starting') return;
    Promise.all([requestCamera(), prepareDecoder()]).then(
      ([isAllowed]) => setState(isAllowed ? 'ready' : 'denied'),
      () => setState('failed'),
    );
  }, [state]);

  useEffect(() => {
    if (state !== 'denied') return undefined;
    const backFromSettings = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await isCameraAllowed())) setState('ready');
    });
    return () => backFromSettings.remove();
  }, [state]);

  return { state, fail: () => setState('failed'), retry: () => setState('starting') };
}

export function ScanPane({ onCode }) {
  const { state, fail, retry } = useCamera();
  const { bottom } = useSafeAreaInsets();

  if (state === 'denied' || state === 'failed') {
    return (
      <ScrollView contentContainerStyle={[styles.message, { paddingBottom: bottom }]}>
        {state === 'denied' ? (
          <PermissionNeeded icon="camera-outline" title={words.denied} message={words.deniedWhy} />
        ) : (
          <EmptyState icon="camera-outline" title={words.failed} message={words.failedWhy}>
            <Button label={strings.common.tryAgain} onPress={retry} />
          </EmptyState>
        )}
      </ScrollView>
    );
  }
  return (
    <View style={[styles.viewfinder, { marginBottom: bottom + space.lg }]}>
      {state === 'ready' && <CodeCamera onCode={onCode} onError={fail} style={StyleSheet.absoluteFill} />}
      <AimingFrame />
      <View style={styles.hint}>
        <Text variant="label" centered style={styles.hintText}>
          {words.aim}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, paddingHorizontal: space.lg },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.lg,
    marginTop: space.sm,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: palettes.dark.card,
  },
  hint: {
    position: 'absolute',
    bottom: space.lg,
    maxWidth: '92%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    backgroundColor: palettes.dark.scrim,
  },
  hintText: { color: palettes.dark.text },
});
