export const MARK_PRESETS = ['CONFIDENTIAL', 'DRAFT', 'COPY'];
export const MAX_MARK_LENGTH = 40;

// Per cent.
export const MARK_OPACITY = { min: 10, max: 80 };

// Ink on paper, so the same in the light and the dark theme.
export const MARK_COLORS = {
  red: '#D70015',
  black: '#000000',
  gray: '#6E6E74',
  blue: '#0050C8',
  green: '#1E7A34',
};

// The hue slider starts here and keeps this depth, so that no choice is too pale to see.
export const FIRST_OTHER_COLOR = '#9000C8';

export const DEFAULT_MARK = { text: MARK_PRESETS[0], opacity: 30, angle: 'diagonal', color: MARK_COLORS.red };

/** For an unmarked version written along with its marked one, which recovery must not take for the newer. */
export const UNMARKED_EXTENSION = 'unmarked.pdf';
