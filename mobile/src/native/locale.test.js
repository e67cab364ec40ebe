import {locale} from './locale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'CH',
  getLocales: () => [{languageTag: 'de-DE'}, {languageTag: 'en-GB'}],
  getNumberFormatSettings: () => ({decimalSeparator: ',', groupingSeparator: '.'}),
}));

test('reads the region from the device setting, not from the language', () => {
  expect(locale.getRegion()).toBe('CH');
});

test('returns the first preferred locale', () => {
  expect(locale.getLocale()).toBe('de-DE');
});

test('returns the decimal separator of the device', () => {
  expect(locale.getDecimalSeparator()).toBe(',');
});
