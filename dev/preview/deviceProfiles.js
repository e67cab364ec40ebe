/** Window size and safe-area insets, in points, of each simulated device. */
export const DEVICE_PROFILES = {
  phone: {label: 'Phone', width: 390, height: 844, topInset: 47, bottomInset: 34},
  small: {label: 'Small phone', width: 320, height: 568, topInset: 20, bottomInset: 0},
  tablet: {label: 'Tablet', width: 1180, height: 820, topInset: 24, bottomInset: 20},
  'tablet-portrait': {
    label: 'Tablet, portrait',
    width: 820,
    height: 1180,
    topInset: 24,
    bottomInset: 20,
  },
};
