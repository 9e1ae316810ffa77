import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { ActionRow, Button, HalfButton } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { DocumentBadges } from '../../components/DocumentBadges';
import { EmptyState } from '../../components/EmptyState';
import { PagePicture } from '../../components/PagePicture';
import { formatDate } from '../../lib/format';
import { newestFirst } from '../../lib/ordering';
import { searchByTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { documents } from '../../stores/library';
import { DraftBanner } from '../scan/DraftBanner';

const { home } = strings.library;

const DocumentCard = memo(function DocumentCard({ document }) {
  return (
    <ListCard
      title={document.title}
      leading={<PagePicture document={document} size="thumbnail" contentFit="cover" contentPosition="top" />}
      badges={<DocumentBadges document={document} />}
      caption={formatDate(document.updatedAt)}
      onPress={() => router.navigate(`/document/${document.id}`)}
    />
  );
});

function NothingListed({ query, folderId, firstActions: [first, ...others], onLeaveFolder }) {
  if (query.trim()) {
    return (
      <EmptyState icon="search-outline" title={home.noMatches} message={home.noMatchesHint}>
        {folderId && <Button kind="tinted" label={home.searchEverywhere} onPress={onLeaveFolder} />}
      </EmptyState>
    );
  }
  if (folderId)
    return <EmptyState icon="folder-open-outline" title={home.emptyFolder} message={home.emptyFolderHint} />;
  return (
    <EmptyState icon="documents-outline" title={home.empty} message={home.emptyHint}>
      <Button {...first} />
      <ActionRow>
        {others.map((action) => (
          <HalfButton key={action.label} kind="tinted" {...action} />
        ))}
      </ActionRow>
    </EmptyState>
  );
}

export function DocumentList(props) {
  const { query, folderId } = props;
  const all = documents.useAll();
  const inFolder = useMemo(
    () => newestFirst(folderId ? all.filter((document) => document.folderId === folderId) : all, 'updatedAt'),
    [all, folderId],
  );
  const found = useMemo(() => searchByTitle(inFolder, query), [inFolder, query]);
  return (
    <CardList
      items={found}
      renderCard={(document) => <DocumentCard document={document} />}
      header={<DraftBanner />}
      empty={<NothingListed {...props} />}
    />
  );
}
