import { common, counted, number } from './common';

const MOST_NAMED = 3;

function named(titles) {
  const names = titles.slice(0, MOST_NAMED).map((title) => `“${title}”`);
  const last = titles.length > MOST_NAMED ? `${number(titles.length - MOST_NAMED)} more` : names.pop();
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
}

export const selection = {
  select: 'Select',
  done: 'Done',
  selectAll: 'Select all',
  selectNone: 'Deselect all',
  none: 'None selected',
  summary: (count, size) => `${number(count)} selected · ${size}`,
  outOfView: (count) => `Leaves out ${number(count)} not in view`,
  progress: (step, count) => `Document ${number(step)} of ${number(count)}`,
  share: {
    title: 'Making a ZIP',
    zipTitle: (folder, count, day) => `${folder ?? 'Documents'} ${day} (${count} PDFs)`,
  },
  merge: { label: 'Merge', title: 'Merging', suffix: ' (merged)' },
  move: {
    label: 'Move',
    title: 'Moving',
    question: (count) => `Move ${common.documents(count)} to`,
    done: (count) => `Moved ${common.documents(count)}`,
  },
  delete: {
    title: 'Deleting',
    question: (titles) => ({
      title: `Delete ${common.documents(titles.length)}?`,
      message: `${named(titles)} will be removed from this device. This cannot be undone.`,
    }),
    done: (count) => `Deleted ${common.documents(count)}`,
  },
  compress: {
    title: 'Compressing',
    question: (count) => `Compress ${common.documents(count)}`,
    target: 'What to keep',
    targets: { copy: 'Keep copies', replace: 'Replace originals' },
    signed: (titles) => `${named(titles)} can only be copied. A digital signature won’t carry over.`,
    encrypted: (titles) => `${named(titles)} can only be copied. A copy won’t be encrypted.`,
    eachCounts: 'Each document that gets smaller uses one free action.',
    replaceTitle: (count) => `Replace ${counted('original', 'originals')(count)}?`,
    done: (count, total) => `Compressed ${number(count)} of ${number(total)}`,
    sizes: (before, after) => `${before} → ${after}`,
    outcomes: {
      copied: 'Copy saved',
      replaced: 'Replaced',
      optimized: 'Already optimized',
      locked: 'Skipped: it needs its password',
      limit: 'Skipped: no free actions left today',
      cancelled: 'Cancelled',
      failed: 'Not compressed',
    },
    goOn: 'Do the rest',
  },
};
