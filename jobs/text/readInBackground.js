import { READING, READING_OFF } from '../../config/reading';
import { Cancelled } from '../../lib/errors';
import { pause } from '../../lib/pause';
import { isUnfinished, needsReading } from '../../lib/words/textState';
import { documents } from '../../stores/library';
import { noteReadingFailure, useReading } from '../../stores/reading';
import { settings } from '../../stores/settings';
import { addWantedLayer } from './addLayer';
import { readPages } from './readPages';

/** The one on screen, or else the newest. */
function nextDocument() {
  const { shownId, failures } = useReading.getState();
  const waiting = documents.all().filter((document) => isUnfinished(document) && !failures[document.id]);
  const newest = waiting.reduce((best, next) => (next.updatedAt > best.updatedAt ? next : best), waiting[0]);
  return waiting.find(({ id }) => id === shownId) ?? newest;
}

/** Reads a few of a Document's pages, or adds its layer once all are read. */
export const advanceText = (document, options) =>
  (needsReading(document) ? readPages : addWantedLayer)(document, options);

/**
 * Reads every Document whenever the user is busy with nothing else, until the function that this gives is
 * called. All that it has done is in the records, so it goes on from there after a kill.
 */
export function readInBackground() {
  let step = null;
  let isStopped = false;

  async function takeStep({ signal }) {
    await pause(READING.restMs);
    const document = !signal.aborted && nextDocument();
    try {
      if (document) await advanceText(document, { language: settings.get().readingLanguage, signal });
    } catch (error) {
      const isSame = documents.get(document.id)?.pages === document.pages;
      if (isSame && !(error instanceof Cancelled)) noteReadingFailure(document.id, error);
    }
    step = null;
    reconsider();
  }

  function reconsider() {
    const isOff = isStopped || settings.get().readingLanguage === READING_OFF;
    if (isOff || useReading.getState().busyWith > 0) step?.abort();
    else if (!step && nextDocument()) takeStep((step = new AbortController()));
  }

  useReading.setState({ failures: {} });
  const stops = [documents.useStore, settings.useStore, useReading].map((store) =>
    store.subscribe(reconsider),
  );
  reconsider();
  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
    reconsider();
  };
}
