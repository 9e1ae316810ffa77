import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { MAX_DRAGGED_PAGES, MAX_PAGES } from '../../config/scan';
import { space } from '../../constants/theme';
import { useSortedFolders } from '../../hooks/useSortedFolders';
import { reportError } from '../../jobs/reportError';
import { filterAllPages, setDraftFolder } from '../../jobs/scan/editDraft';
import { protectionsOf } from '../../lib/pages/origins';
import { isImagePage, pagesOf } from '../../lib/pages/pageList';
import { splitIntoParts } from '../../lib/pages/pageOrder';
import { defaultTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { askForPlace, folderNameOf } from '../folders/askForPlace';

const { review, filters, split } = strings.scan;

const sharedFilter = ([{ filter }, ...others]) =>
  others.every((page) => page.filter === filter) ? filter : null;

/** What stands above a draft's pages. */
export function DraftFields({ draft, title, titleError, onChangeTitle }) {
  const folders = useSortedFolders();
  const pages = pagesOf(draft);
  const images = pages.filter(isImagePage);
  const parts = splitIntoParts(pages).length;

  async function chooseFolder() {
    const place = await askForPlace(review.chooseFolder, draft.folderId, folders);
    if (place) await setDraftFolder(draft.id, place.id).catch(reportError);
  }

  return (
    <View style={styles.fields}>
      <Field
        label={strings.common.title}
        placeholder={defaultTitle()}
        value={title}
        error={titleError}
        enterKeyHint="done"
        onChangeText={onChangeTitle}
      />
      {images.length > 0 && (
        <Segments
          label={images.length === pages.length ? review.filterAll : review.filterScanned}
          options={filters}
          value={sharedFilter(images)}
          onChange={(filter) => filterAllPages(draft.id, filter).catch(reportError)}
        />
      )}
      {parts > 1 && <Notice message={split(MAX_PAGES, parts)} />}
      {protectionsOf(draft).map((protection) => (
        <Notice key={protection} tone="warning" message={strings.protection.inDraft[protection]} />
      ))}
      <View style={styles.summary}>
        <Text variant="caption" tone="secondary" style={styles.hint}>
          {strings.common.pages(pages.length)}
          {pages.length > 1 && `. ${pages.length > MAX_DRAGGED_PAGES ? review.moveHint : review.dragHint}`}
        </Text>
        <Chip icon="folder-outline" label={folderNameOf(draft.folderId, folders)} onPress={chooseFolder} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.xs },
  hint: { flex: 1 },
});
