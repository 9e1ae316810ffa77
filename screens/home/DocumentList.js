import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { ActionRow, Button, HalfButton } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { DocumentBadges } from '../../components/DocumentBadges';
import { EmptyState } from '../../components/EmptyState';
import { PagePicture } from '../../components/PagePicture';
import { Row } from '../../components/Row';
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
      wrapsTitle
      leading={<PagePicture document={document} size="thumbnail" contentFit="cover" contentPosition="top" />}
      badges={<DocumentBadges document={document} />}
      caption={formatDate(document.updatedAt)}
      onPress={() => router.navigate(`/document/${document.id}`)}
    />
  );
});

function NothingListed({ query, folderId, firstActions: [first, ...others] }) {
  if (query.trim())
    return <EmptyState icon="search-outline" title={home.noMatches} message={home.noMatchesHint} />;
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

function MatchesElsewhere({ count, isAlone, onShow }) {
  const message = home.matchesElsewhere(count);
  const button = <Button kind="tinted" label={home.searchEverywhere} onPress={onShow} />;
  if (isAlone)
    return (
      <EmptyState icon="search-outline" title={home.noMatchesHere} message={message}>
        {button}
      </EmptyState>
    );
  return <Row label={home.searchEverywhere} detail={message} tone="primary" opens onPress={onShow} />;
}

export function DocumentList(props) {
  const { query, folderId, onLeaveFolder } = props;
  const all = documents.useAll();
  const sorted = useMemo(() => newestFirst(all, 'updatedAt'), [all]);
  const matches = useMemo(() => searchByTitle(sorted, query), [sorted, query]);
  const found = useMemo(
    () => (folderId ? matches.filter((document) => document.folderId === folderId) : matches),
    [matches, folderId],
  );
  const count = query.trim() ? matches.length - found.length : 0;
  const elsewhere = count > 0 && (
    <MatchesElsewhere count={count} isAlone={found.length === 0} onShow={onLeaveFolder} />
  );
  return (
    <CardList
      items={found}
      renderCard={(document) => <DocumentCard document={document} />}
      header={
        <>
          <DraftBanner />
          {found.length > 0 && elsewhere}
        </>
      }
      empty={elsewhere || <NothingListed {...props} />}
    />
  );
}
