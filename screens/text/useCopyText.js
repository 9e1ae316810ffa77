import { useJob } from '../../hooks/useJob';
import { copyDocumentText } from '../../jobs/text/copyDocumentText';
import { pagesOf } from '../../lib/pages/pageList';
import { strings } from '../../locales';
import { documents } from '../../stores/library';
import { choose, showToast } from '../../stores/overlays';

const { text } = strings;

/** The options that the More menu has for copying: none for a PDF that needs a password. */
export function useCopyText(document, pageIndex) {
  const { run } = useJob();
  const copy = () =>
    run(async () => {
      const options = [
        { label: text.thisPage(pageIndex + 1), icon: 'document-outline', indexes: [pageIndex] },
        { label: text.allPages, icon: 'documents-outline', indexes: [...pagesOf(document).keys()] },
      ];
      const chosen = document.pageCount > 1 ? await choose({ title: text.copyText, options }) : options[0];
      if (!chosen) return;
      await copyDocumentText(documents.get(document.id), chosen.indexes);
      showToast({ title: text.copied });
    });
  return document.protection === 'password'
    ? []
    : [{ label: text.copyText, icon: 'copy-outline', onPress: copy }];
}
