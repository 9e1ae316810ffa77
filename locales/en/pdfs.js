import { counted } from './common';

export const pdfs = {
  damaged: 'The PDF is damaged or incomplete.',
  partlyDamaged: {
    title: counted('PDF is damaged', 'PDFs are damaged'),
    somewhere: 'Part of this PDF is damaged. It was imported as it is; check it, or get another copy.',
    onPages: (count, list) =>
      `${count === 1 ? `Page ${list} is` : `Pages ${list} are`} damaged. The PDF was imported as it is; check it, or get another copy.`,
  },
  tooLarge: (limit) => `The file is over the limit of ${limit} MB.`,
  cannotRewrite: 'Parts of this PDF cannot be read, so it cannot be changed safely.',
  needsPassword: 'This PDF needs its password.',
  wrongPassword: 'That password does not open this PDF.',
  cannotDeleteCleanly:
    'A page that cannot be read shares content with a page that you deleted. Keep both pages, or delete both.',
  dynamicForm: 'This PDF is a form that only Adobe’s reader lays out, so its pages cannot be rearranged.',
  noPreview: 'This page cannot be shown here. It is unchanged in the file.',
  renderer: {
    stopped: 'Drawing this PDF took too long or ran out of memory. The file is unchanged.',
    cannotStart:
      'Sheaf cannot open PDFs here. Update the system, and on Android also Android System WebView.',
  },
};
