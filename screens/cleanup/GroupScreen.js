import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { goBack, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { GROUP_KINDS } from '../../config/cleanup';
import { space } from '../../constants/theme';
import { useJob } from '../../hooks/useJob';
import { deletePhotos } from '../../jobs/cleanup/deletePhotos';
import { recheckExtras } from '../../jobs/cleanup/scanPhotos';
import { reportError } from '../../jobs/reportError';
import { formatDate } from '../../lib/format';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { keepsRecentlyDeleted } from '../../services/photoLibrary';
import { useCleanup } from '../../stores/cleanup';
import { inform } from '../../stores/overlays';
import { AssetTile } from './AssetTile';
import { sizeText } from './sizeText';
import { useSelection } from './useSelection';

const words = strings.cleanup;

export function GroupScreen() {
  const { kind } = useLocalSearchParams();
  const hasResults = useCleanup((state) => state.status !== 'idle');
  return hasResults && GROUP_KINDS.includes(kind) ? <Group kind={kind} /> : <Redirect href="/cleanup" />;
}

function Group({ kind }) {
  const group = useCleanup((state) => state.groups[kind]);
  const rows = useMemo(() => rowsOf(group), [group]);
  const selection = useSelection(group);
  const { run, busy } = useJob();
  const { chosen } = selection;

  const footer = (
    <>
      <Button
        kind="plain"
        label={chosen.length > 0 ? words.selectNone : group.sets ? words.selectExtras : words.selectAll}
        disabled={busy}
        onPress={chosen.length > 0 ? selection.clear : selection.selectSpare}
      />
      <Button
        tone="error"
        icon="trash-outline"
        label={
          chosen.length > 0 ? words.deleteSelected(chosen.length, sizeText(chosen)) : strings.common.delete
        }
        disabled={chosen.length === 0}
        busy={busy}
        onPress={() => run(() => deleteAndTell(kind, selection.ids))}
      />
    </>
  );
  return (
    <Screen title={words.groups[kind]} scroll={false} footer={rows.length > 0 && footer}>
      <CardList
        items={rows}
        extraData={selection.ids}
        renderCard={(row) => <TileRow {...row} selection={selection} />}
        empty={
          <EmptyState icon="checkmark-circle-outline" title={words.groupEmpty}>
            <Button kind="tinted" label={words.backToCleanup} onPress={goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

async function deleteAndTell(kind, ids) {
  const { gone, left } = await deletePhotos(kind, ids).finally(() => {
    recheckExtras().catch(reportError);
  });
  if (gone.length === 0) return;
  haptics.success();
  const sentences = [
    words.deleted(gone.length),
    left > 0 && words.notDeleted(left),
    keepsRecentlyDeleted && words.recentlyDeleted,
  ];
  inform({ title: words.freed(sizeText(gone)), message: sentences.filter(Boolean).join(' ') });
}

/** Sets are cut into rows too, so that the list draws only the visible part of a set of hundreds. */
function rowsOf({ kind, sets, assets }) {
  const columns = kind === 'screenshot' ? 3 : 2;
  return (sets ?? [assets]).flatMap((set) =>
    Array.from({ length: Math.ceil(set.length / columns) }, (_, row) => ({
      id: set[row * columns].id,
      heading: sets && row === 0 ? words.setHeading[kind](set.length) : null,
      cells: Array.from({ length: columns }, (_, column) => set[row * columns + column]),
    })),
  );
}

function TileRow({ heading, cells, selection }) {
  const [{ takenAt }] = cells;
  return (
    <>
      {heading && (
        <View style={styles.heading}>
          <Text role="heading" variant="cardTitle">
            {heading}
          </Text>
          <Text variant="caption" tone="secondary">
            {takenAt !== null && formatDate(takenAt)}
          </Text>
        </View>
      )}
      <View style={styles.row}>
        {cells.map((asset, column) => (
          <View key={asset?.id ?? column} style={styles.cell}>
            {asset && (
              <AssetTile asset={asset} isSelected={selection.ids.has(asset.id)} onToggle={selection.toggle} />
            )}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
  row: { flexDirection: 'row', gap: space.sm },
  cell: { flex: 1 },
});
