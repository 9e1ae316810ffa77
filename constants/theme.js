const light = {
  background: '#F9F9F9',
  card: '#FFFFFF',
  field: '#F2F2F7',
  well: '#E7E7EC',
  raised: '#FFFFFF',
  border: '#E0E0E0',
  text: '#000000',
  secondary: '#666666',
  tertiary: '#6E6E74',
  primary: '#006ADE',
  success: '#217F39',
  error: '#DA0C00',
  warning: '#A25F00',
  onAccent: '#FFFFFF',
  selected: '#F0F8FF',
  found: '#FFE97F',
  scrim: '#00000066',
  paper: '#FFFFFF',
};

const dark = {
  background: '#000000',
  card: '#1C1C1E',
  field: '#2C2C2E',
  well: '#2C2C2E',
  raised: '#5A5A5F',
  border: '#38383A',
  text: '#FFFFFF',
  secondary: '#98989D',
  tertiary: '#939396',
  primary: '#2B94FF',
  success: '#30D158',
  error: '#FF594F',
  warning: '#FF9500',
  onAccent: '#000000',
  selected: '#0A1929',
  found: '#5C4A00',
  scrim: '#000000A6',
  paper: '#FFFFFF',
};

const paywall = { ...dark, primary: '#2ECC71', selected: '#0C2416' };

export const palettes = { light, dark, paywall };

/** Colours that stay the same in light and dark. */
export const fixedColors = {
  paywall: { ground: ['#121212', '#000000'], button: ['#2ECC71', '#27AE60'] },
  upgradeBanner: { ground: ['#516CE7', '#764BA2'], ink: '#FFFFFF' },
  foundOnPaper: { backgroundColor: '#FFD60A55', borderColor: '#C77700' },
  crosshair: '#FFD60A',
  crop: { line: dark.primary, grip: '#FFFFFF', outside: '#00000080' },
  pageInView: { sure: { color: dark.success, inside: `${dark.success}33` }, unsure: { color: '#FFD60A' } },
};

function blend(color, ground, share) {
  const channel = (hex, at) => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(color, at) * share + channel(ground, at) * (1 - share)),
  );
  return `rgb(${mixed.join(', ')})`;
}

/** One of a palette's colours as a pale fill and its border. Opaque, so that contrast holds on any ground. */
export const tint = (colors, tone) => ({
  backgroundColor: blend(colors[tone], colors.card, 0.08),
  borderColor: blend(colors[tone], colors.card, 0.19),
});

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const face = (weight, fontSize, lineHeight) => ({ fontFamily: fonts[weight], fontSize, lineHeight });

export const typography = {
  tabTitle: face('bold', 32, 40),
  hero: face('bold', 28, 34),
  heading: face('bold', 24, 30),
  header: face('semibold', 18, 24),
  row: face('semibold', 17, 22),
  cardTitle: face('semibold', 16, 21),
  button: face('semibold', 16, 22),
  body: face('regular', 16, 23),
  chip: face('semibold', 15, 20),
  section: face('bold', 14, 20),
  label: face('medium', 14, 20),
  detail: face('regular', 14, 20),
  caption: face('regular', 13, 18),
  badge: face('semibold', 12, 16),
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export const radius = { thumbnail: 8, control: 12, card: 14, section: 16, chip: 20, sheet: 24, round: 999 };

export const shadows = {
  section: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)' },
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)' },
  raised: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.2)' },
};

export const TOUCH_TARGET = 44;
export const WIDEST_PHONE = 430;
export const SMALL_PHONE = { width: 360, height: 640 };

/** How far system text sizes enlarge text. Words that share a row with others would break in two. */
export const textScale = { most: 2, inRow: 1.3 };
