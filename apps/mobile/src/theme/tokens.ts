const sharedColors = {
  /** Text on fills that are dark in both schemes: reply bubbles and the unlock gradient. */
  onDarkFill: '#FFFFFF',
  translucentTile: 'rgba(255, 255, 255, 0.16)',
  unlockGradientStart: '#12804F',
  unlockGradientEnd: '#08452A',
};

const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceElevated: '#FFFFFF',
  surfaceMuted: '#F2F3F5',
  divider: '#E3E5E9',
  foreground: '#17191C',
  muted: '#62676F',
  disabled: '#B4B8BF',
  primary: '#12804F',
  onPrimary: '#FFFFFF',
  primaryText: '#0D6E43',
  primaryTint: '#E6F6ED',
  primaryBorder: '#ABDDC2',
  error: '#C4311F',
  errorTint: '#FDEEEB',
  accentText: '#8F5F00',
  accentTint: '#FFF4D4',
  bubbleCorrect: '#1B6FE0',
  bubbleWrong: '#6E737B',
  backdrop: 'rgba(12, 14, 16, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

const darkColors: Colors = {
  ...sharedColors,
  background: '#141618',
  surface: '#1D2023',
  surfaceElevated: '#3B3F45',
  surfaceMuted: '#272A2E',
  divider: '#34383D',
  foreground: '#F1F2F4',
  muted: '#A2A7AF',
  disabled: '#5B6068',
  primary: '#45C088',
  onPrimary: '#062416',
  primaryText: '#63D3A0',
  primaryTint: '#153024',
  primaryBorder: '#265A41',
  error: '#FF8471',
  errorTint: '#3B1D19',
  accentText: '#F6C94F',
  accentTint: '#372E12',
  bubbleCorrect: '#2470DB',
  bubbleWrong: '#565B63',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const colorSchemes = { light: lightColors, dark: darkColors };

/** One family a weight: Android selects a bundled font by its file name, not by fontWeight. */
export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  kana: 'KleeOne-SemiBold',
};

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;

export const radii = {
  swatch: '4px',
  tail: '6px',
  key: '8px',
  button: '12px',
  card: '16px',
  bubble: '20px',
  sheet: '24px',
  full: '9999px',
};

export const shadows = {
  control: { boxShadow: '0 1px 3px rgba(12, 14, 16, 0.14)' },
  card: { boxShadow: '0 4px 16px rgba(12, 14, 16, 0.05)' },
  floating: { boxShadow: '0 8px 20px rgba(12, 14, 16, 0.1)' },
  primary: { boxShadow: '0 8px 20px rgba(18, 128, 79, 0.22)' },
};
