import { counted } from './common';

const listOf = (items) => [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

const parts = counted('part', 'parts');

const LOSSES = {
  detail: 'fine detail',
  colour: 'colour',
  text: 'selectable text',
};

export const compression = {
  title: 'Compress',
  currentSize: (size, pages) => `Now ${size}, ${pages}`,
  aim: 'Compress by',
  aims: { level: 'Level', fit: 'Fit under' },
  level: 'Compression level',
  levels: {
    low: { name: 'Low', use: 'Best quality, for printing' },
    medium: { name: 'Medium', use: 'Good quality, for email' },
    strong: { name: 'Strong', use: 'Smallest file, for uploads' },
  },
  switches: {
    bilevel: { label: 'Black and white', detail: 'Far smaller, but spoils photos' },
    keepText: { label: 'Keep text selectable', detail: 'Only the pictures change' },
  },
  rasterizeWarning: 'Text will no longer be selectable',
  estimating: 'Estimating…',
  refining: 'Refining the estimates…',
  noEstimate: 'No estimate',
  estimateFailed: (cause) => `The sizes could not be estimated. ${cause}`,
  estimate: (size) => `About ${size}`,
  saved: (percent) => `${percent}% smaller`,
  start: (level) => `Compress ${level}`,
  preparing: 'Preparing…',
  progress: (page, count) => `Compressing page ${page} of ${count}`,
  alreadyOptimized: 'Already optimized',
  tooLittleSaved: (level, percent) =>
    `${level} would save less than ${percent}%, so your original is unchanged.`,
  tryLevel: (level, size) => `Try ${level}, about ${size}`,
  changedMeanwhile: 'The document has changed since it was compressed. Compress it again.',
  copySuffix: (how, bilevel) => ` (compressed, ${how}${bilevel ? ', B&W' : ''})`,
  fit: {
    sizes: 'Size limit',
    other: 'Other size',
    question: {
      title: 'Fit under',
      message: 'For example 1.5 MB or 800 kB.',
      label: 'Largest size',
      confirmLabel: 'Use size',
    },
    typed: {
      notASize: 'Type a size above zero in kB or MB, such as 1.5 MB.',
      ambiguous: (written, decimal, whole) =>
        `“${written}” could mean ${decimal} or ${whole}. Type one of those.`,
      needsUnit: (number) => `Add the unit: ${number} kB or ${number} MB.`,
    },
    forecast: {
      roomy: (size) => `About ${size}, at the best quality`,
      snug: (limit, level) => `Just under ${limit}, at ${level} or better`,
      tight: (size) => `May not fit: Strong gives about ${size}`,
    },
    under: (limit) => `under ${limit}`,
    start: (limit) => `Fit under ${limit}`,
    progress: (limit) => `Fitting under ${limit}…`,
    fitsAlready: (limit) => `This document already fits under ${limit}. You can share it as it is.`,
    tooSmall: (limit, smallest) =>
      `It can’t fit under ${limit} and stay readable. ${smallest} is the smallest it can go.`,
    tryBilevel: 'Try black and white',
  },
  split: {
    start: 'Split into parts that fit',
    pageTooLarge: (page, size, limit) =>
      `Page ${page} alone takes ${size} at its smallest, so no part with it fits under ${limit}.`,
    question: (count) => `Save as ${parts(count)}?`,
    part: (first, last, size) => `${first === last ? `Page ${first}` : `Pages ${first}–${last}`}: ${size}`,
    originalStays: 'Your original stays as it is.',
    confirm: 'Save parts',
    saved: (count) => `${parts(count)} saved`,
    eachUnder: (limit) => `Each fits under ${limit}`,
  },
  result: {
    title: 'Compressed',
    sizes: (before, after) => `From ${before} to ${after}`,
    changed: (count, pages) => (count ? `${count} of ${pages} changed` : 'Every page looks the same'),
    lostText: 'Text on the changed pages is no longer selectable.',
    version: 'Version shown',
    before: 'Before',
    after: 'After',
    picture: (page, version) => `Page ${page}, ${version.toLowerCase()}`,
    zoomHint: 'Pinch or double-tap to zoom',
    keepCopy: 'Keep copy',
    replace: 'Replace original',
    replaceTitle: 'Replace the original?',
    replaceMessage: (losses) =>
      losses.length > 0
        ? `You will lose ${listOf(losses.map((loss) => LOSSES[loss]))} for good.`
        : 'The pages look the same, but the original file goes for good.',
    replaceConfirm: 'Replace',
    kept: 'Compressed copy saved',
    replaced: 'Original replaced',
  },
};
