const SAMPLE_DATE = new Date(Date.UTC(2000, 0, 31));
const WESTERN_CODE_PAGE = 'cp1252';
// The code page in which Excel for Windows saves CSV.
const LANGUAGES_BY_CODE_PAGE = {
  cp874: ['th'],
  cp932: ['ja'],
  cp949: ['ko'],
  cp1250: ['bs', 'cs', 'hr', 'hu', 'pl', 'ro', 'sk', 'sl', 'sq'],
  cp1251: ['be', 'bg', 'kk', 'ky', 'mk', 'mn', 'ru', 'sr', 'uk'],
  cp1253: ['el'],
  cp1254: ['az', 'tr'],
  cp1255: ['he'],
  cp1256: ['ar', 'fa', 'ur'],
  cp1257: ['et', 'lt', 'lv'],
  cp1258: ['vi'],
};
const CHINESE_CODE_PAGES_BY_SCRIPT = {Hans: 'gb18030', Hant: 'big5hkscs'};

function getCodePage({language, script}) {
  const codePage = Object.keys(LANGUAGES_BY_CODE_PAGE).find(key =>
    LANGUAGES_BY_CODE_PAGE[key].includes(language),
  );
  return codePage ?? CHINESE_CODE_PAGES_BY_SCRIPT[script] ?? WESTERN_CODE_PAGE;
}

function listMonthNames(locale) {
  return ['long', 'short'].flatMap(month => {
    const format = new Intl.DateTimeFormat(locale, {month, calendar: 'gregory', timeZone: 'UTC'});
    return Array.from({length: 12}, (_value, index) => [
      format.format(Date.UTC(2000, index)).toLowerCase().replace('.', ''),
      index + 1,
    ]);
  });
}

/** Returns how people in `region` write dates and numbers, and encode text. */
export function getRegionalFormats(region) {
  const likelyLocale = new Intl.Locale('und', {region}).maximize();
  const locale = `${likelyLocale.language}-${region}`;
  const dateParts = new Intl.DateTimeFormat(locale)
    .formatToParts(SAMPLE_DATE)
    .map(part => part.type);
  return {
    regionName: new Intl.DisplayNames('en', {type: 'region'}).of(region),
    codePage: getCodePage(likelyLocale),
    dateOrder: dateParts.indexOf('day') < dateParts.indexOf('month') ? 'dayFirst' : 'monthFirst',
    decimalSeparator: new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
    monthsByName: new Map([locale, 'en-US', 'en-AU'].flatMap(listMonthNames)),
  };
}
