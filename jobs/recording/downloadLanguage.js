import { languageName } from '../../config/languages';
import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { requestLanguageDownload } from '../../services/speech';
import { showToast } from '../../stores/overlays';

const text = strings.recording.transcript;

/** Asks the system to fetch a language for its recogniser. */
export async function downloadLanguage(language) {
  const isReady = await requestLanguageDownload(language).catch(() => {
    throw new UserError(text.downloadFailed);
  });
  showToast({ title: (isReady ? text.downloaded : text.downloading)(languageName(language)) });
}
