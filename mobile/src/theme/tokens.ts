import type { LayerId } from '@vencejo/core';

export const colors = {
  accent: '#1344FF',
  accentPressed: '#0D34CC',
  accentTint: '#F0F4FF',
  accentTintStrong: '#E8EDFF',
  navy: '#0B1F66',
  page: '#F8F9FA',
  surface: '#FFFFFF',
  text: '#1A1A1A',
  textSecondary: '#666666',
  textInverse: '#FFFFFF',
  divider: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  controlOutline: '#8B929E',
  success: '#15803D',
  warning: '#B45309',
  danger: '#B91C1C',
  scrim: 'rgba(0, 0, 0, 0.45)',
} as const;
export type ColorName = keyof typeof colors;

/** Each pair has a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: '#4B5563', background: colors.divider },
  accent: { foreground: colors.accent, background: colors.accentTint },
  success: { foreground: colors.success, background: '#F0FDF4' },
  warning: { foreground: colors.warning, background: '#FFFBEB' },
  danger: { foreground: colors.danger, background: '#FEF2F2' },
} as const;
export type Tone = keyof typeof tones;

export const layerColors: Record<LayerId, string> = {
  geozones: '#DC2626',
  controlled: '#7C3AED',
  airfields: '#EA580C',
  notams: '#DB2777',
  infrastructure: '#475569',
  nature: '#15803D',
  photography: '#0E7490',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const;

export const radii = {
  badge: 6,
  control: 12,
  card: 14,
  leadCard: 16,
  sheet: 20,
  pill: 999,
} as const;

export const sizes = { touchTarget: 48, control: 52, header: 52 } as const;

/** PostScript names, so that one `fontFamily` resolves on Android and iOS. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
} as const;
export type TextVariant = keyof typeof typography;

export const COMPACT_FONT_SCALE = 1.3;

/** Running text doubles with the phone's text size setting; text that is already large grows less. */
export const maxFontScales: Record<TextVariant, number> = {
  display: COMPACT_FONT_SCALE,
  title: 1.4,
  heading: 1.6,
  subheading: 1.7,
  input: 1.75,
  body: 2,
  bodyStrong: 1.8,
  caption: 2,
  captionStrong: 2,
  badge: 2,
};

/** Only floating elements cast a shadow. */
export const floatingShadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)' } as const;
