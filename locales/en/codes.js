import { number } from './common';

export const codes = {
  title: 'QR codes',
  panes: { scan: 'Scan', create: 'Create', history: 'History' },
  formats: {
    qr: 'QR code',
    ean13: 'EAN-13',
    ean8: 'EAN-8',
    upc_a: 'UPC-A',
    code128: 'Code 128',
    code39: 'Code 39',
    pdf417: 'PDF417',
    datamatrix: 'Data Matrix',
  },
  kinds: { url: 'Link', text: 'Text', wifi: 'Wi-Fi', contact: 'Contact', other: 'Other' },
  origins: { scanned: 'Scanned', created: 'Created' },
  scan: {
    aim: 'Point at a QR code or barcode',
    denied: 'Camera access is off',
    deniedWhy: 'Allow Sheaf to use the camera in Settings to scan codes.',
    failed: 'The camera could not start',
    failedWhy: 'Close other apps that use the camera, then try again.',
    result: 'Scanned code',
    save: 'Save to history',
    saved: 'Saved to history',
  },
  result: {
    open: 'Open link',
    copy: 'Copy',
    copied: 'Copied',
    copyFailed: 'The text could not be copied. Select it and copy it by hand.',
    openFailed: 'No app on this device could open the link.',
  },
  create: {
    label: 'Text or link',
    placeholder: 'https://example.com',
    count: (characters, limit) => `${number(characters)} of ${number(limit)} characters`,
    problems: {
      tooLong: (characters, limit) =>
        `Too long: ${number(characters)} characters. A code can have up to ${number(limit)}.`,
      overCapacity: () =>
        'This does not fit in a QR code. Emoji and some scripts take more room than letters, so shorten it.',
      broken: () => 'The text holds a damaged character, often half an emoji. Remove it.',
    },
    preview: 'Your QR code',
    previewEmpty: 'Your code appears here',
    saveImage: 'Save as image',
    imageSaved: 'Image saved',
    photosDenied: 'Sheaf may not add to your photos',
    photosDeniedWhy: 'Allow it in Settings, or use Share instead.',
    addToPdf: 'Add to PDF',
    name: (text) => `QR code ${text}`,
  },
  history: {
    empty: 'No codes yet',
    emptyWhy: 'Codes that you save or create are listed here.',
    result: 'Saved code',
    deleteCode: (value) => `Delete ${value}`,
    deleted: 'Code deleted',
    undo: 'Undo',
  },
};
