import { common, counted } from './common';

const recordings = counted('recording', 'recordings');

export const backup = {
  title: 'Backup',
  backUp: 'Back up',
  last: (date) => `Last backup: ${date}`,
  never: 'Not backed up yet. Saves one ZIP where you choose.',
  backingUp: 'Backing up',
  saved: 'Backup saved',
  savedDetail: 'It has no password, so keep it somewhere private.',
  leftOut: {
    title: 'Backup saved, with gaps',
    message: (titles) => `These were left out because their files are missing: ${titles.join(', ')}.`,
  },
  notSaved:
    'The backup could not be saved in that folder, which may be full or read-only. Delete any part of it that is there, and choose another.',
  restore: 'Restore from backup',
  restoreDetail: 'Adds to your library and overwrites nothing',
  restoring: 'Restoring',
  restored: 'Backup restored',
  added: (added) =>
    `Added ${[added.documents && common.documents(added.documents), added.recordings && recordings(added.recordings)].filter(Boolean).join(' and ') || 'folders or codes'}.`,
  nothingNew: 'Everything in it is here already.',
  notRestored: 'The backup was not restored',
  percent: ({ done, total }) => `${Math.floor((100 * done) / total)}% done`,
  refused: {
    cutOff: 'The ZIP is incomplete. It may have been cut off while it was copied.',
    damaged: 'The backup is damaged.',
    foreign: 'This file is not a Sheaf backup.',
    newer: 'This backup was made by a newer version of Sheaf. Update the app, then restore it.',
    noRoom: (size) => `It needs ${size}, and there is not enough free space on this device.`,
  },
  names: {
    file: (stamp) => `Sheaf backup ${stamp}`,
    documents: 'Documents',
    recordings: 'Recordings',
    others: 'For Sheaf',
  },
  about: 'About',
  spaceUsed: 'Space used',
  version: 'Version',
};
