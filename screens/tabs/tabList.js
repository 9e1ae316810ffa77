import { strings } from '../../locales';

const { home, qr, cleanup, settings } = strings.common.tabs;

export const TABS = [
  { name: 'index', title: home, icon: 'documents-outline', symbol: 'doc.on.doc' },
  { name: 'qr', title: qr, icon: 'qr-code-outline', symbol: 'qrcode.viewfinder' },
  { name: 'cleanup', title: cleanup, icon: 'sparkles-outline', symbol: 'sparkles' },
  { name: 'settings', title: settings, icon: 'settings-outline', symbol: 'gearshape' },
];
