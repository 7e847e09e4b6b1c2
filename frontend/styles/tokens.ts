import type { TextStyle, ViewStyle } from 'react-native';

export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET = 44;
export const RADII = { card: 16, button: 14, chip: 20, sheet: 24 } as const;

export const CARD_ROW = {
  minHeight: 50,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingHorizontal: 14,
  paddingVertical: 10,
} as const satisfies ViewStyle;

/** The largest font scale of text inside a control whose width is fixed, such as a tab or a cell. */
export const COMPACT_FONT_SCALE = 1.3;

/** The largest font scale of a page's heading, beyond which a long word is wider than a line. */
export const HEADING_FONT_SCALE = 1.5;

export const FONTS = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  serif: 'Literata_400Regular',
  serifSemibold: 'Literata_600SemiBold',
  coptic: 'NotoSansCoptic_400Regular',
} as const;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.serifSemibold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: FONTS.serifSemibold, fontSize: 20, lineHeight: 27 },
  serifLabel: { fontFamily: FONTS.serifSemibold, fontSize: 16, lineHeight: 23 },
  reading: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 29 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  secondary: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
