import { Badge, BadgeRow } from '../../components/Badge';
import { strings } from '../../locales';

const KIND_ICONS = { url: 'link', text: 'text', wifi: 'wifi', contact: 'person', other: 'pricetag' };

export const CodeBadges = ({ kind, format }) => (
  <BadgeRow>
    <Badge label={strings.codes.kinds[kind]} icon={KIND_ICONS[kind]} tone="primary" />
    <Badge label={strings.codes.formats[format]} />
  </BadgeRow>
);
