export function createFakeLocale({region = 'AU', locale = 'en-AU', decimalSeparator = '.'} = {}) {
  return {
    getRegion: () => region,
    getLocale: () => locale,
    getDecimalSeparator: () => decimalSeparator,
  };
}
