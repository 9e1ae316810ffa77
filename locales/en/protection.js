export const protection = {
  password: {
    compress: 'This PDF needs a password to open, so it can’t be compressed. You can still share it.',
    watermark: 'This PDF needs a password to open, so it can’t be watermarked. You can still share it.',
  },
  tooLarge: {
    compress: (megabytes) => `PDFs over ${megabytes} MB can’t be compressed. You can still share this one.`,
    watermark: (megabytes) => `PDFs over ${megabytes} MB can’t be watermarked. You can still share this one.`,
  },
  warnings: {
    encrypted: 'This PDF is encrypted, so Sheaf changes a copy. The copy will have no protection.',
    signed: 'This PDF is digitally signed. The signature won’t carry over, so Sheaf only makes a copy.',
  },
};
