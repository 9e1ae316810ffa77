import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { palettes, radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { formatDuration } from '../../lib/format';
import { strings } from '../../locales';
import { AssetPicture } from './AssetPicture';
import { sizeText } from './sizeText';

const words = strings.cleanup;
const MARK = 28;

/** A tap selects it, and its corner button opens it large. */
export function AssetTile({ asset, isSelected, onToggle }) {
  const styles = useStyles();
  const facts = [
    sizeText([asset]),
    asset.isVideo && formatDuration(asset.durationMs / 1000),
    asset.isFavorite && words.favorite,
  ].filter(Boolean);
  return (
    <View>
      <Touchable
        role="checkbox"
        label={[asset.name, ...facts].join(', ')}
        checked={isSelected}
        repeats
        onPress={() => onToggle(asset.id)}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <View style={styles.picture}>
          <AssetPicture asset={asset} contentFit="cover" />
          <View style={[styles.mark, styles.tick, isSelected && styles.ticked]}>
            {isSelected && <Icon name="checkmark" size={18} tone="onAccent" />}
          </View>
        </View>
        <Text variant="caption" tone="secondary" centered style={styles.facts}>
          {facts.join(' · ')}
        </Text>
      </Touchable>
      <Touchable
        label={words.view(asset.name)}
        onPress={() => router.navigate({ pathname: '/cleanup/photo', params: { id: asset.id } })}
        style={styles.corner}
      >
        <View style={styles.mark}>
          <Icon name="expand" size={16} color={palettes.dark.text} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.selected },
  picture: { aspectRatio: 1, backgroundColor: colors.field },
  facts: { padding: space.xs },
  mark: {
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palettes.dark.scrim,
  },
  tick: { position: 'absolute', right: 6, bottom: 6, borderWidth: 2, borderColor: palettes.dark.text },
  ticked: { backgroundColor: colors.primary },
  corner: { position: 'absolute', top: 0, left: 0, alignItems: 'center', justifyContent: 'center' },
}));
