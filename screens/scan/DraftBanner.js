import { StyleSheet, View } from 'react-native';
import { ActionRow, HalfButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { space } from '../../constants/theme';
import { unlockDraft } from '../../jobs/pdfs/unlock';
import { reportError } from '../../jobs/reportError';
import { confirmDiscard, discardDraft, isUnchanged } from '../../jobs/scan/editDraft';
import { pagesOf } from '../../lib/pages/pageList';
import { strings } from '../../locales';
import { drafts } from '../../stores/drafts';
import { openDraft } from './useAddDocuments';

const { banner } = strings.scan;

function DraftNotice({ draft }) {
  const discard = async () => (await confirmDiscard(draft)) && discardDraft(draft.id).catch(reportError);
  const resume = () => unlockDraft(draft).then(() => openDraft(draft), reportError);
  return (
    <View style={styles.notice}>
      <Notice
        message={banner[draft.documentId ? 'changes' : 'scan'](draft.title.trim(), pagesOf(draft).length)}
      >
        <ActionRow>
          <HalfButton kind="plain" label={strings.common.discard} onPress={discard} />
          <HalfButton label={banner.resume} onPress={resume} />
        </ActionRow>
      </Notice>
    </View>
  );
}

/** Offers to resume each scan or edit that was left unsaved. */
export const DraftBanner = () =>
  drafts
    .useAll()
    .filter((draft) => !isUnchanged(draft))
    .map((draft) => <DraftNotice key={draft.id} draft={draft} />);

const styles = StyleSheet.create({
  notice: { marginBottom: space.md },
});
