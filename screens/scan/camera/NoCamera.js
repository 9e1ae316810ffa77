import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PermissionNeeded } from '../../../components/PermissionNeeded';
import { Screen } from '../../../components/Screen';
import { StoredImage } from '../../../components/StoredImage';
import { radius, space } from '../../../constants/theme';
import { pagesOf } from '../../../lib/pages/pageList';
import { strings } from '../../../locales';
import { listSamplePhotos } from '../../../services/samplePhotos';

const { camera: text, denied } = strings.scan;

function Samples({ disabled, onUse }) {
  const [samples, setSamples] = useState([]);
  useEffect(() => void listSamplePhotos().then(setSamples), []);
  if (samples.length === 0) return null;
  return (
    <>
      <View style={styles.samples}>
        {samples.map(({ uri }) => (
          <View key={uri} style={styles.sample}>
            <StoredImage imageKey={uri} locate={() => uri} contentFit="cover" />
          </View>
        ))}
      </View>
      <Button label={text.samples} disabled={disabled} onPress={() => onUse(samples)} />
    </>
  );
}

/** Says what keeps the camera from working, and offers the other ways to a scan. */
export function NoCamera({ obstacle, draft, busy, onSamples, onPick, onReview, onRetry }) {
  const footer = (
    <>
      <Samples disabled={busy} onUse={onSamples} />
      <Button kind="tinted" icon="images-outline" label={text.choose} disabled={busy} onPress={onPick} />
      {draft && (
        <Button
          kind="tinted"
          label={text.reviewPages(pagesOf(draft).length)}
          disabled={busy}
          onPress={onReview}
        />
      )}
    </>
  );
  return (
    <Screen title={text.title} footer={footer}>
      {obstacle === 'denied' ? (
        <PermissionNeeded icon="camera-outline" {...denied} onRetry={onRetry} />
      ) : (
        <EmptyState icon="camera-outline" {...text[obstacle]}>
          <Button kind="plain" label={strings.common.tryAgain} onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  samples: { flexDirection: 'row', gap: space.sm, marginBottom: space.xs },
  sample: { flex: 1, aspectRatio: 3 / 4, overflow: 'hidden', borderRadius: radius.thumbnail },
});
