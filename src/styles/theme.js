/** The colours that identify a profile or a medicine. The first is the default. */
export const PALETTE_NAMES = ['teal', 'blue', 'violet', 'pink', 'orange', 'green'];

// Each weight is its own family: Android ignores fontWeight on a font loaded at run time.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

function createTextStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}

const SHARED_TOKENS = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { input: 12, button: 16, card: 20, sheet: 24, full: 999 },
  size: { touchTarget: 44, control: 52, tabBar: 68 },
  typography: {
    figure: createTextStyle('bold', 36, 42, -1),
    pageTitle: createTextStyle('bold', 28, 34, -0.5),
    title: createTextStyle('bold', 20, 26, -0.3),
    heading: createTextStyle('bold', 17, 22, -0.1),
    bodyStrong: createTextStyle('semibold', 16, 22),
    body: createTextStyle('regular', 16, 22),
    captionStrong: createTextStyle('semibold', 14, 20),
    caption: createTextStyle('regular', 14, 20),
    smallStrong: createTextStyle('semibold', 12, 16),
    small: createTextStyle('regular', 12, 16),
    overline: { ...createTextStyle('semibold', 12, 16, 0.5), textTransform: 'uppercase' },
  },
  shadows: {
    card: '0 1px 2px rgba(17, 24, 39, 0.06)',
    raised: '0 6px 16px rgba(17, 24, 39, 0.2)',
    tabBar: '0 -4px 16px rgba(17, 24, 39, 0.08)',
  },
  spring: { damping: 20, stiffness: 260, mass: 0.7 },
};

// A tone is a foreground `color` and the `tint` on which it has a contrast of at least 4.5:1.
export const lightTheme = {
  ...SHARED_TOKENS,
  isDark: false,
  colors: {
    background: '#F3F4F6',
    surface: '#FFFFFF',
    surfaceMuted: '#EEF0F3',
    separator: '#E5E7EB',
    outline: '#858D9A',
    text: '#111827',
    textMuted: '#59616E',
    brand: '#2E7D32',
    onBrand: '#FFFFFF',
    brandTint: '#E8F5E9',
    summary: '#DDF0DF',
    onSummary: '#1B5E20',
    progressTrack: '#B9DDBD',
    missedTrack: '#F4A6A6',
    danger: '#B91C1C',
    warning: '#92400E',
    inverseSurface: '#1F2937',
    onInverse: '#F9FAFB',
    brandOnInverse: '#6FD17A',
    dangerOnInverse: '#FCA5A5',
    backdrop: 'rgba(0, 0, 0, 0.55)',
    photoBackdrop: '#000000',
  },
  tones: {
    brand: { color: '#2E7D32', tint: '#E8F5E9' },
    danger: { color: '#B91C1C', tint: '#FEE2E2' },
    warning: { color: '#92400E', tint: '#FEF3C7' },
    neutral: { color: '#59616E', tint: '#EEF0F3' },
    teal: { color: '#0F766E', tint: '#CCFBF1' },
    blue: { color: '#1D4ED8', tint: '#DBEAFE' },
    violet: { color: '#6D28D9', tint: '#EDE9FE' },
    pink: { color: '#BE185D', tint: '#FCE7F3' },
    orange: { color: '#C2410C', tint: '#FFEDD5' },
    green: { color: '#2E7D32', tint: '#E8F5E9' },
  },
};

export const darkTheme = {
  ...SHARED_TOKENS,
  isDark: true,
  colors: {
    background: '#111827',
    surface: '#1F2937',
    surfaceMuted: '#2B3646',
    separator: '#374151',
    outline: '#7C8698',
    text: '#F9FAFB',
    textMuted: '#B0B7C3',
    brand: '#6FD17A',
    onBrand: '#0B1F10',
    brandTint: '#1D3B2E',
    summary: '#17402A',
    onSummary: '#D9F7DD',
    progressTrack: '#2C6442',
    missedTrack: '#A1505A',
    danger: '#FCA5A5',
    warning: '#FCD34D',
    inverseSurface: '#374151',
    onInverse: '#F9FAFB',
    brandOnInverse: '#6FD17A',
    dangerOnInverse: '#FCA5A5',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    photoBackdrop: '#000000',
  },
  tones: {
    brand: { color: '#6FD17A', tint: '#1D3B2E' },
    danger: { color: '#FCA5A5', tint: '#4A2730' },
    warning: { color: '#FCD34D', tint: '#43381F' },
    neutral: { color: '#B0B7C3', tint: '#2B3646' },
    teal: { color: '#5EEAD4', tint: '#17433F' },
    blue: { color: '#93C5FD', tint: '#223A5E' },
    violet: { color: '#C4B5FD', tint: '#372F5E' },
    pink: { color: '#F9A8D4', tint: '#4A2741' },
    orange: { color: '#FDBA74', tint: '#4A3324' },
    green: { color: '#6FD17A', tint: '#1D3B2E' },
  },
};

/** Maps a record's stored `color`, which an import may set to any string, to a tone name. */
export function getPaletteName(color) {
  return PALETTE_NAMES.includes(color) ? color : PALETTE_NAMES[0];
}

/** Returns the palette name that the fewest of `records` use, for a new record. */
export function findLeastUsedColor(records) {
  const useCounts = PALETTE_NAMES.map(
    (name) => records.filter((record) => getPaletteName(record.color) === name).length,
  );
  return PALETTE_NAMES[useCounts.indexOf(Math.min(...useCounts))];
}
