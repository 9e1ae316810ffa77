import { useEffect } from 'react';
import { Badge, BadgeButton } from '../../components/Badge';
import { READING_OFF } from '../../config/reading';
import { useJob } from '../../hooks/useJob';
import { useLoaded } from '../../hooks/useLoaded';
import { renameDocument } from '../../jobs/documents/organizeDocument';
import { makeSearchable } from '../../jobs/text/addLayer';
import { suggestTitle } from '../../jobs/text/suggestTitle';
import { describeError } from '../../lib/errors';
import { isUnfinished } from '../../lib/words/textState';
import { strings } from '../../locales';
import { confirm, showToast } from '../../stores/overlays';
import { noteReadingFailure, readFirst, useReading } from '../../stores/reading';
import { settings } from '../../stores/settings';

const { text } = strings;

const useFailure = ({ id }) => useReading(({ failures }) => failures[id]);

/** Whether a Document's text is in its PDF yet. While this shows, that Document is read first. */
export function TextBadge({ document }) {
  const { id, pageCount } = document;
  const { pagesRead = 0, hasWords, hasUnlaid } = document.text ?? {};
  const isOff = settings.useStore(({ readingLanguage }) => readingLanguage === READING_OFF);
  const failure = useFailure(document);
  useEffect(() => {
    readFirst(id);
    return () => readFirst(null);
  }, [id]);

  if (isUnfinished(document)) {
    const label = text.state.reading(Math.min(pagesRead + 1, pageCount), pageCount);
    return !isOff && !failure && <Badge icon="hourglass-outline" label={label} />;
  }
  if (pagesRead === 0 || hasUnlaid) return null;
  return hasWords ? (
    <Badge tone="success" icon="search" label={text.state.searchable} />
  ) : (
    <Badge label={text.state.noText} />
  );
}

/** What one tap can do with a Document's text: take its heading as the name, add it to the PDF, or try again. */
export function TextOffers({ document }) {
  const { id, title } = document;
  const { uri, hasUnlaid } = document.text ?? {};
  const job = useJob();
  const failure = useFailure(document);
  const heading = useLoaded(uri && `${uri} ${title}`, () => suggestTitle(document));

  const rename = () => job.run(() => renameDocument(document, heading));
  const addText = () =>
    job.run(async ({ signal, onProgress }) => {
      onProgress(0, 1);
      const made = await makeSearchable(document, { signal });
      if (made) showToast({ title: made.id === id ? text.madeSearchable : text.copy.saved(made.title) });
    });
  async function explain() {
    const question = { title: text.state.failed, message: describeError(failure) };
    if (await confirm({ ...question, confirmLabel: strings.common.tryAgain })) noteReadingFailure(id, null);
  }

  return (
    <>
      {heading && <BadgeButton icon="sparkles" label={text.useHeading(heading)} onPress={rename} />}
      {isUnfinished(document)
        ? failure && <BadgeButton tone="warning" icon="warning" label={text.state.failed} onPress={explain} />
        : hasUnlaid && (
            <BadgeButton
              icon="search"
              label={text.makeSearchable}
              busyLabel={job.progress && text.makingSearchable}
              onPress={addText}
            />
          )}
    </>
  );
}
