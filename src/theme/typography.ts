/** Each weight is its own family, because Android does not select a bundled file by `fontWeight`. */
export const fonts = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
  mono: 'NotoSansMono-Regular',
} as const;

export const typography = {
  figure: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 28},
  title: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 25},
  cardTitle: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  bodyMedium: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 21},
  bodyBold: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 21},
  pillButton: {fontFamily: fonts.bold, fontSize: 14, lineHeight: 19},
  label: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  labelMedium: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  labelBold: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 18},
  tag: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 17},
  caption: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 15},
  code: {fontFamily: fonts.mono, fontSize: 13, lineHeight: 18},
} as const;

/** Limits of the system's font scale, which reaches 3.6 on iOS. */
export const maxFontScales = {
  content: 2,
  /** For headers, tabs and buttons, which do not scroll away and must not break inside a word. */
  bar: 1.3,
} as const;

export type TextVariant = keyof typeof typography;
