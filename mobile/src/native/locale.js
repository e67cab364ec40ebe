import {getCountry, getLocales, getNumberFormatSettings} from 'react-native-localize';

export const locale = {
  getRegion: () => getCountry(),
  getLocale: () => getLocales()[0].languageTag,
  getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
};
