const SAMPLE_DATE = new Date(Date.UTC(2000, 0, 31));

function listMonthNames(locale) {
  return ['long', 'short'].flatMap(month => {
    const format = new Intl.DateTimeFormat(locale, {month, calendar: 'gregory', timeZone: 'UTC'});
    return Array.from({length: 12}, (_value, index) => [
      format.format(Date.UTC(2000, index)).toLowerCase().replace('.', ''),
      index + 1,
    ]);
  });
}

/** Returns how people in `region` write dates and numbers. */
export function getRegionalFormats(region) {
  const locale = `${new Intl.Locale('und', {region}).maximize().language}-${region}`;
  const dateParts = new Intl.DateTimeFormat(locale)
    .formatToParts(SAMPLE_DATE)
    .map(part => part.type);
  return {
    regionName: new Intl.DisplayNames('en', {type: 'region'}).of(region),
    dateOrder: dateParts.indexOf('day') < dateParts.indexOf('month') ? 'dayFirst' : 'monthFirst',
    decimalSeparator: new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
    monthsByName: new Map([locale, 'en-US', 'en-AU'].flatMap(listMonthNames)),
  };
}
