// Each weight is its own font file. Android falls back to the system font if `fontWeight` is set.
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  displayBold: 'SpaceGrotesk-Bold',
};

export const typography = {
  hero: {fontFamily: fonts.displayBold, fontSize: 34, lineHeight: 42},
  title: {fontFamily: fonts.displayBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3},
  titleSmall: {fontFamily: fonts.displayBold, fontSize: 20, lineHeight: 26},
  figure: {fontFamily: fonts.displayBold, fontSize: 24, lineHeight: 30},
  figureSmall: {fontFamily: fonts.displayBold, fontSize: 16, lineHeight: 20},
  heading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 20},
  bodyBold: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20},
  secondary: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  badge: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  tab: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 14},
};
