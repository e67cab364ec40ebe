export const VARIANTS = {
  'phone-light': {device: 'phone', colorScheme: 'light', deviceScaleFactor: 2},
  'phone-dark': {device: 'phone', colorScheme: 'dark', deviceScaleFactor: 2},
  'tablet-light': {device: 'tablet', colorScheme: 'light'},
  'tablet-dark': {device: 'tablet', colorScheme: 'dark'},
  small: {device: 'small', colorScheme: 'light', deviceScaleFactor: 2},
  'tablet-portrait': {device: 'tablet-portrait', colorScheme: 'light'},
  'large-text': {device: 'phone', colorScheme: 'light', deviceScaleFactor: 2, textScale: 2},
};

export const DEFAULT_VARIANT_NAMES = ['phone-light', 'phone-dark', 'tablet-light', 'tablet-dark'];
