import { memo } from 'react';
import { ActionRow, Button, HalfButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { DocumentCard } from '../../components/DocumentCard';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { DraftBanner } from '../scan/DraftBanner';
import { Excerpt } from '../text/Excerpt';
import { NoMatches } from '../text/NoMatches';
import { openFound } from '../text/openFound';
import { RecordingMatches } from '../text/RecordingMatches';
import { UnreadNote } from '../text/UnreadNote';

const { home } = strings.library;

const ListedDocument = memo(function ListedDocument({ document, query, place, onToggle }) {
  const open = () => openFound('/document/[id]', document, query);
  const toggle = () => onToggle(document.id);
  const hold = () => {
    haptics.selection();
    toggle();
  };
  return (
    <DocumentCard
      document={document}
      place={place}
      onPress={place === undefined ? open : toggle}
      onLongPress={hold}
    >
      <Excerpt record={document} query={query} />
    </DocumentCard>
  );
});

function NothingListed({ query, isSearching, folderId, firstActions: [first, ...others] }) {
  if (query.trim()) return <NoMatches isSearching={isSearching} />;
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

export function DocumentList({ listed, elsewhere, selection, onLeaveFolder, onShowRecordings, ...props }) {
  const others = elsewhere > 0 && (
    <MatchesElsewhere count={elsewhere} isAlone={listed.length === 0} onShow={onLeaveFolder} />
  );
  return (
    <CardList
      items={listed}
      topKey={`${props.additions} ${props.folderId} ${props.query}`}
      renderCard={(document) => (
        <ListedDocument
          document={document}
          query={props.query}
          place={selection.placeOf(document.id)}
          onToggle={selection.toggle}
        />
      )}
      header={
        <>
          <DraftBanner />
          {listed.length > 0 && others}
          <RecordingMatches query={props.query} onShow={onShowRecordings} />
          {props.query.trim() !== '' && <UnreadNote />}
        </>
      }
      empty={others || <NothingListed {...props} />}
    />
  );
}
