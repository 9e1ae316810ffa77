import { Row } from '../../components/Row';
import { useSearch } from '../../hooks/useSearch';
import { strings } from '../../locales';
import { recordings } from '../../stores/recordings';

/** Tells a search among Documents that it has matches among Recordings too. */
export function RecordingMatches({ query, onShow }) {
  const { found } = useSearch(recordings.useAll(), query);
  if (!query.trim() || found.length === 0) return null;
  return <Row label={strings.text.inRecordings(found.length)} tone="primary" opens onPress={onShow} />;
}
