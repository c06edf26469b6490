const FONT_FAMILIES = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  semibold: 'Roboto_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 28 },
  balance: { fontFamily: FONT_FAMILIES.semibold, fontSize: 32, lineHeight: 40 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
