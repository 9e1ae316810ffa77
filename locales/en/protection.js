export const protection = {
  password: {
    compress: 'This PDF needs a password to open, so it can’t be compressed. You can still share it.',
    watermark: 'This PDF needs a password to open, so it can’t be watermarked. You can still share it.',
    edit: 'This PDF needs a password to open, so its pages can’t be edited.',
  },
  tooLarge: {
    edit: (megabytes) => `The pages of PDFs over ${megabytes} MB can’t be edited.`,
    merge: (megabytes) => `PDFs can be merged up to ${megabytes} MB in all.`,
    compress: (megabytes) => `PDFs over ${megabytes} MB can’t be compressed. You can still share this one.`,
    watermark: (megabytes) => `PDFs over ${megabytes} MB can’t be watermarked. You can still share this one.`,
  },
  inDraft: {
    encrypted:
      'Pages here come from an encrypted PDF. That file stays as it is, and what you save will have no protection.',
    signed:
      'Pages here come from a digitally signed PDF. That file stays as it is, and its signature won’t carry over.',
  },
  warnings: {
    encrypted: 'This PDF is encrypted, so Sheaf changes a copy. The copy will have no protection.',
    signed: 'This PDF is digitally signed. The signature won’t carry over, so Sheaf only makes a copy.',
  },
};
