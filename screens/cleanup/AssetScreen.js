import { Redirect, useLocalSearchParams } from 'expo-router';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ZoomView } from '../../components/ZoomView';
import { formatDate } from '../../lib/format';
import { useCleanup } from '../../stores/cleanup';
import { AssetPicture } from './AssetPicture';
import { sizeText } from './sizeText';

// Zooming needs the photo whole, but Android cannot draw a bitmap of over 100 MB.
const MAX_WHOLE_PIXELS = 24e6;

export function AssetScreen() {
  const { id } = useLocalSearchParams();
  const assets = useCleanup((state) => state.assets);
  const asset = assets.find((each) => each.id === id);
  if (!asset) return <Redirect href="/cleanup" />;

  const facts = [
    asset.takenAt !== null && formatDate(asset.takenAt),
    `${asset.width} × ${asset.height}`,
    sizeText([asset]),
  ];
  const footer = (
    <Text variant="detail" tone="secondary" centered>
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
  return (
    <Screen title={asset.name} scroll={false} footer={footer}>
      <ZoomView>
        <AssetPicture
          asset={asset}
          label={asset.name}
          contentFit="contain"
          allowDownscaling={asset.width * asset.height > MAX_WHOLE_PIXELS}
        />
      </ZoomView>
    </Screen>
  );
}
