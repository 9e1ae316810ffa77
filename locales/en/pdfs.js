export const pdfs = {
  empty: 'The file is empty.',
  notPdf: 'The file is not a PDF.',
  damaged: 'The PDF is damaged or incomplete.',
  tooLarge: (limit) => `The file is over the limit of ${limit} MB.`,
  needsPassword: 'This PDF needs a password to open.',
  cannotRewrite: 'Parts of this PDF cannot be read, so it cannot be changed safely.',
  noPreview: 'This page cannot be shown here. It is unchanged in the file.',
  notDrawnWhole: (page) => `Page ${page} cannot be drawn in full, so no copy was made.`,
  rendererStopped: 'Drawing this PDF took too long or ran out of memory. The file is unchanged.',
};
