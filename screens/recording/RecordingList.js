import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { Button, IconButton } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { useSearch } from '../../hooks/useSearch';
import { formatDate } from '../../lib/format';
import { newestFirst } from '../../lib/ordering';
import { strings } from '../../locales';
import { recordings } from '../../stores/recordings';
import { Excerpt } from '../text/Excerpt';
import { NoMatches } from '../text/NoMatches';
import { openFound } from '../text/openFound';
import { askForRecordingTitle } from './askForRecordingTitle';
import { RecordingBadges } from './RecordingBadges';

const { home } = strings.library;
const text = strings.recording.list;

const RecordingCard = memo(function RecordingCard({ recording, query }) {
  return (
    <ListCard
      title={recording.title}
      leading={<Icon name="mic" size={28} tone="primary" />}
      badges={<RecordingBadges recording={recording} />}
      caption={formatDate(recording.createdAt)}
      trailing={
        <IconButton
          icon="create-outline"
          size={20}
          tone="secondary"
          label={text.rename(recording.title)}
          onPress={() => askForRecordingTitle(recording)}
        />
      }
      onPress={() => openFound('/recording/[id]', recording, query)}
    >
      <Excerpt record={recording} query={query} />
    </ListCard>
  );
});

function NothingListed({ query, isSearching }) {
  if (query.trim()) return <NoMatches isSearching={isSearching} />;
  return (
    <EmptyState icon="mic-outline" title={text.empty} message={text.emptyHint}>
      <Button icon="mic-outline" label={home.actions.record} onPress={() => router.navigate('/recorder')} />
    </EmptyState>
  );
}

export function RecordingList({ query }) {
  const all = recordings.useAll();
  const sorted = useMemo(() => newestFirst(all, 'createdAt'), [all]);
  const { found, isSearching } = useSearch(sorted, query);
  return (
    <CardList
      items={found}
      topKey={query}
      renderCard={(recording) => <RecordingCard recording={recording} query={query} />}
      empty={<NothingListed query={query} isSearching={isSearching} />}
    />
  );
}
