import { router } from 'expo-router';
import { memo } from 'react';
import { ActionRow, Button, HalfButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { DocumentCard } from '../../components/DocumentCard';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { strings } from '../../locales';
import { DraftBanner } from '../scan/DraftBanner';

const { home } = strings.library;

const ListedDocument = memo(function ListedDocument({ document }) {
  return <DocumentCard document={document} onPress={() => router.navigate(`/document/${document.id}`)} />;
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

export function DocumentList({ listed, elsewhere, onLeaveFolder, ...props }) {
  const others = elsewhere > 0 && (
    <MatchesElsewhere count={elsewhere} isAlone={listed.length === 0} onShow={onLeaveFolder} />
  );
  return (
    <CardList
      items={listed}
      renderCard={(document) => <ListedDocument document={document} />}
      header={
        <>
          <DraftBanner />
          {listed.length > 0 && others}
        </>
      }
      empty={others || <NothingListed {...props} />}
    />
  );
}
