const listOf = (items) => [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

const LOSSES = {
  detail: 'fine detail',
  colour: 'colour',
  text: 'selectable text',
};

export const compression = {
  title: 'Compress',
  currentSize: (size, pages) => `Now ${size}, ${pages}`,
  level: 'Compression level',
  levels: {
    low: { name: 'Low', use: 'For printing' },
    medium: { name: 'Medium', use: 'For email' },
    strong: { name: 'Strong', use: 'For tight limits' },
  },
  levelDetail: (use, dpi) => `${use}, ${dpi} dpi`,
  bilevel: 'Black and white',
  bilevelDetail: 'Much smaller for text. Colours and photos are lost.',
  rasterizeWarning:
    'Pages are turned into pictures where that makes them smaller. Their text will no longer be selectable.',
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
  copySuffix: ' (compressed)',
  result: {
    title: 'Compressed',
    sizes: (before, after) => `From ${before} to ${after}`,
    rendered: (count, pages) => (count ? `${count} of ${pages} re-rendered` : 'No page was re-rendered'),
    version: 'Version shown',
    before: 'Before',
    after: 'After',
    picture: (page, version) => `Page ${page}, ${version.toLowerCase()}`,
    zoomHint: 'Pinch or double-tap to zoom',
    unchangedPage: 'This page is unchanged',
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
