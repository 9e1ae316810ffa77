import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { DocumentCard } from '../../components/DocumentCard';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/Field';
import { Modal } from '../../components/Modal';
import { Screen } from '../../components/Screen';
import { space } from '../../constants/theme';
import { newestFirst, toggled } from '../../lib/ordering';
import { searchByTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { documents } from '../../stores/library';

const { home } = strings.library;
const text = strings.scan.merge;

/** Chooses Documents other than `exceptId`, and gives them to `onPick` in the order tapped. */
export function DocumentPicker({ exceptId, onPick, onClose }) {
  const [query, setQuery] = useState('');
  const [ids, setIds] = useState([]);
  const others = documents.useAll().filter(({ id }) => id !== exceptId);

  const renderCard = (document) => (
    <DocumentCard
      document={document}
      place={ids.indexOf(document.id) + 1}
      onPress={() => setIds(toggled(ids, document.id))}
    />
  );

  const footer = (
    <Button
      label={text.add(ids.length)}
      disabled={ids.length === 0}
      onPress={() => onPick(ids.map(documents.get))}
    />
  );
  return (
    <Modal label={text.title} onClose={onClose}>
      <Screen title={text.title} scroll={false} onBack={onClose} footer={footer}>
        <View style={styles.search}>
          <SearchField label={text.search} value={query} onChangeText={setQuery} />
        </View>
        <CardList
          items={searchByTitle(newestFirst(others, 'updatedAt'), query)}
          renderCard={renderCard}
          topKey={query}
          empty={
            <EmptyState icon="documents-outline" title={others.length > 0 ? home.noMatches : text.none} />
          }
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  search: { padding: space.lg, paddingBottom: space.sm },
});
