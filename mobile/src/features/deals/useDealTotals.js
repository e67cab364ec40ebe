import {calculatePipelineFigures, roundToMajorUnit, sumDealValues} from '@sunward/domain';
import {useMemo} from 'react';
import {useRegionalSettings} from '../organization/useRegionalSettings';

/** A weighted value is an estimate, so it is rounded to a whole major unit. */
function sumWeightedValues(deals, currency) {
  return roundToMajorUnit(calculatePipelineFigures(deals, currency).weightedValue, currency);
}

/** Returns `{total, weightedTotal}` of `deals` as text, with one amount for each currency. */
export function useDealTotals(deals) {
  const {currency: defaultCurrency, formatMoney} = useRegionalSettings();

  return useMemo(() => {
    const currencies =
      deals.length > 0 ? [...new Set(deals.map(deal => deal.currency))].sort() : [defaultCurrency];
    const formatTotals = sumValues =>
      currencies.map(currency => formatMoney(sumValues(deals, currency), currency)).join(' + ');
    return {total: formatTotals(sumDealValues), weightedTotal: formatTotals(sumWeightedValues)};
  }, [deals, defaultCurrency, formatMoney]);
}
