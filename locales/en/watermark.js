export const watermark = {
  title: 'Watermark',
  preview: 'Preview of the first page',
  presets: 'Presets',
  text: 'Watermark text',
  opacity: 'Opacity',
  percent: (value) => `${value} %`,
  angle: 'Angle',
  angles: { diagonal: 'Diagonal', horizontal: 'Horizontal' },
  color: 'Colour',
  colors: { red: 'Red', black: 'Black', gray: 'Grey', blue: 'Blue', green: 'Green' },
  otherColor: 'Other colour',
  hue: 'Hue',
  alreadyMarked: (text) =>
    `This document is already marked “${text}”. A new mark goes on top, so for one mark only, apply it to the original copy.`,
  startFrom: 'Apply to',
  versions: { marked: 'This version', unmarked: 'Original copy' },
  apply: 'Apply',
  applying: 'Adding the watermark…',
  applied: 'Watermark added',
  appliedToCopy: 'Watermarked copy saved',
  copySuffix: ' (watermarked)',
  errors: {
    empty: 'Enter the text of the watermark.',
    tooLong: (limit) => `A watermark can have up to ${limit} characters.`,
    noFont: (characters) =>
      `This device has no font for ${characters.join(' ')}. Remove or replace ${characters.length === 1 ? 'it' : 'them'}.`,
  },
};
