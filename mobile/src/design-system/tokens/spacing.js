export const spacing = {none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const sizes = {
  gutter: 16,
  cardPadding: 14,
  touchTarget: 44,
  control: 48,
  floatingButton: 56,
  tabBar: 64,
  formWidth: 640,
  contentWidth: 960,
  tabletBreakpoint: 768,
};
