export const protection = {
  password: {
    locked: 'This PDF needs a password',
    lockedHint: 'Enter it to see or change the pages. You can share the file without it.',
    enter: 'Enter password',
    question: { title: 'Open protected PDF', label: 'Password', confirmLabel: 'Open' },
    message: (name) =>
      `${name ? `“${name}”` : 'This PDF'} needs its password. Sheaf forgets it when the app closes.`,
    different: 'These pages come from PDFs with different passwords, and one file can have only one.',
  },
  tooLarge: {
    edit: (megabytes) => `The pages of PDFs over ${megabytes} MB can’t be edited.`,
    text: (megabytes) =>
      `PDFs over ${megabytes} MB can’t be made searchable. Sheaf still finds this one by its words.`,
    merge: (megabytes) => `PDFs can be merged up to ${megabytes} MB in all.`,
    compress: (megabytes) => `PDFs over ${megabytes} MB can’t be compressed. You can still share this one.`,
    watermark: (megabytes) => `PDFs over ${megabytes} MB can’t be watermarked. You can still share this one.`,
  },
  inDraft: {
    password: 'Pages here come from a protected PDF. What you save will need the same password.',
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
