// On a phone, `toLocaleString` would set up a new formatter for every number.
export const number = new Intl.NumberFormat('en').format;

export const counted = (one, many) => (count) => `${number(count)} ${count === 1 ? one : many}`;

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  discard: 'Discard',
  ok: 'OK',
  openSettings: 'Open Settings',
  rename: 'Rename',
  save: 'Save',
  share: 'Share',
  title: 'Title',
  tryAgain: 'Try again',
  clearSearch: 'Clear search',
  pages: counted('page', 'pages'),
  documents: counted('document', 'documents'),
  tabs: { home: 'Home', qr: 'QR', cleanup: 'Cleanup', settings: 'Settings' },
  needsUpdate: {
    title: 'Sheaf needs updating',
    message: 'Some items were saved by a newer version of Sheaf. They are safe. Update the app to use them.',
  },
  brokenScreen: {
    title: 'This screen could not be shown',
    message: 'Everything that you saved is still on this device.',
    goHome: 'Go to Home',
  },
  errors: {
    diskFull: 'There is not enough free space on this device. Free some and try again.',
    browserSettings: 'Change the permission in this site’s settings, beside the browser’s address bar.',
    deleted: 'This item has been deleted.',
    fileMissing: 'The file is no longer on this device.',
    launch: 'Your library could not be opened',
    openElsewhere: 'Sheaf is open in another tab. Close that one and try again.',
    titleTooLong: (limit) => `A title can have up to ${limit} characters.`,
    outOfMemory: 'This device ran out of memory. Close other apps and try again.',
    noAccess: 'The system did not allow that. Check Sheaf’s permissions and try again.',
    storageFault: 'This device’s storage could not be read or written. Try again.',
    scanNotSaved: 'The scanner could not save its pages. Check the free space and scan again.',
    shareOpen: 'Another share is still open. Finish or close it, then try again.',
    shareFailed: 'The share sheet could not be opened. Try again.',
    unexpected: 'That did not work. Try again, and restart Sheaf if it keeps happening.',
  },
};
