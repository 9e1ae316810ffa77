import { common } from './common';

export const sharing = {
  more: 'More',
  sound: 'Share sound',
  pictures: {
    title: 'Share as pictures',
    detail: (pageCount) => (pageCount === 1 ? 'A JPEG of the page' : 'A JPEG of each page, in one ZIP'),
    progress: (page, count) => `Drawing page ${page} of ${count}`,
    suffix: (number) => ` - page ${number}`,
    noPassword: {
      title: 'Pictures have no password',
      message: 'Anyone who gets them can read these pages. The PDF stays protected.',
      confirmLabel: 'Continue',
    },
    notWhole: (numbers, count) => `${count === 1 ? 'Page' : 'Pages'} ${numbers} can’t be drawn in full.`,
    sharePdf: 'Share the PDF to send everything.',
    someMissing: 'Not every page can be a picture',
    shareRest: (count) => `Share ${common.pages(count)}`,
  },
};
