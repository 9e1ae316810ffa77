import { backup } from './en/backup';
import { cleanup } from './en/cleanup';
import { codes } from './en/codes';
import { common } from './en/common';
import { compression } from './en/compression';
import { engine } from './en/engine';
import { library } from './en/library';
import { pdfs } from './en/pdfs';
import { premium } from './en/premium';
import { protection } from './en/protection';
import { recording } from './en/recording';
import { scan } from './en/scan';
import { selection } from './en/selection';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { text } from './en/text';
import { watermark } from './en/watermark';

export const strings = {
  backup,
  cleanup,
  codes,
  common,
  compression,
  engine,
  library,
  pdfs,
  premium,
  protection,
  recording,
  scan,
  selection,
  settings,
  sharing,
  text,
  watermark,
};
