export const MARK_PRESETS = ['CONFIDENTIAL', 'DRAFT', 'COPY'];
export const MARK_ANGLES = ['diagonal', 'horizontal'];
export const MAX_MARK_LENGTH = 40;

// Per cent.
export const MARK_OPACITY = { min: 10, max: 80, step: 5 };

// Ink on paper, so the same in the light and the dark theme.
export const MARK_COLORS = {
  red: '#D70015',
  black: '#000000',
  gray: '#6E6E74',
  blue: '#0050C8',
  green: '#1E7A34',
};

export const DEFAULT_MARK = { text: MARK_PRESETS[0], opacity: 30, angle: 'diagonal', color: MARK_COLORS.red };
