import type { TextStyle } from 'react-native';

// These colours do not follow the theme: they lie on photos, video and the brand gradient.
const fixedColors = {
  brandStart: '#176B87',
  brandEnd: '#0C3A52',
  brandHighlight: '#7DD3FC',
  onBrand: '#FFFFFF',
  mediaBackground: '#000000',
  mediaScrim: 'rgba(0, 0, 0, 0.62)',
  mediaTrack: 'rgba(255, 255, 255, 0.4)',
  onMedia: '#FFFFFF',
  transparent: 'transparent',
};

const lightPalette = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  heading: '#0F172A',
  body: '#475569',
  secondary: '#64748B',
  cardBorder: '#E2E8F0',
  inputBorder: '#7C8BA1',
  skeleton: '#CBD5E1',
  segmentTrack: '#E2E8F0',
  segmentThumb: '#FFFFFF',
  overlay: 'rgba(15, 23, 42, 0.65)',
  onAccent: '#FFFFFF',
  accent: '#176B87',
  accentTint: '#F0F9FF',
  success: '#15803D',
  successTint: '#DCFCE7',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
  toast: '#0F172A',
  onToast: '#F8FAFC',
  toastAction: '#7DD3FC',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

/** A meaning with two colours: `palette[tone]` for text, on `palette[`${tone}Tint`]`. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

const darkPalette: Palette = {
  ...fixedColors,
  background: '#0B132B',
  surface: '#1C2541',
  heading: '#F8FAFC',
  body: '#CBD5E1',
  secondary: '#94A3B8',
  cardBorder: '#3A506B',
  inputBorder: '#7C8BA1',
  skeleton: '#3A506B',
  segmentTrack: '#141C36',
  segmentThumb: '#3A506B',
  overlay: 'rgba(2, 6, 23, 0.65)',
  onAccent: '#0B132B',
  accent: '#38BDF8',
  accentTint: '#0F2942',
  success: '#4ADE80',
  successTint: '#0F3527',
  warning: '#FBBF24',
  warningTint: '#3B2A0C',
  danger: '#F87171',
  dangerTint: '#3F1720',
  info: '#93C5FD',
  infoTint: '#172F63',
  neutral: '#CBD5E1',
  neutralTint: '#263252',
  toast: '#F8FAFC',
  onToast: '#0F172A',
  toastAction: '#176B87',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

export const spacing = { xxs: 2, xs: 4, sm: 6, md: 8, lg: 10, xl: 12, page: 16, section: 24 };

export const radii = {
  chip: 6,
  field: 10,
  control: 12,
  tile: 16,
  card: 18,
  pill: 20,
  dialog: 24,
  sheet: 28,
  tabBar: 36,
  full: 999,
};

export const sizes = {
  iconSmall: 16,
  icon: 22,
  logo: 36,
  touchTarget: 44,
  field: 48,
  button: 52,
  tabBar: 60,
  hero: 190,
};

/** Values for `boxShadow`. */
export const shadows = {
  card: '0 2px 6px rgba(15, 23, 42, 0.04)',
  floating: '0 8px 12px rgba(15, 23, 42, 0.12)',
};

export const PRESSED_OPACITY = 0.7;

// Each weight is its own family: with `fontWeight`, Android falls back to the system font.
export const fontFamilies = {
  regular: 'GolosText_400Regular',
  semibold: 'GolosText_600SemiBold',
  bold: 'GolosText_700Bold',
  extraBold: 'GolosText_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  article: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Headings grow less than body text, as the platforms' own do, so that a long word fits a line. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  title: 1.5,
  heading: 1.75,
  subheading: 1.75,
};

// No `lineHeight`: iOS misplaces the text of a single-line input that has one.
export const inputTypography: TextStyle = { fontFamily: fontFamilies.regular, fontSize: 16 };
