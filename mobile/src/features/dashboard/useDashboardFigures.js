import {
  calculateLeadFigures,
  calculatePipelineFigures,
  createWonThisMonthFilter,
  sumOpenSystemSize,
} from '@sunward/domain';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectRecords} from '../../sync/recordSelectors';
import {selectLeads} from '../leads/leadSelectors';
import {useRegionalSettings} from '../organization/useRegionalSettings';

export function useDashboardFigures(now) {
  const {currency} = useRegionalSettings();
  const leads = useSelector(selectLeads);
  const deals = useSelector(state => selectRecords(state, 'deals'));

  return {
    ...useMemo(() => calculateLeadFigures(leads, now), [leads, now]),
    pipeline: useMemo(() => calculatePipelineFigures(deals, currency), [currency, deals]),
    wonThisMonthCount: useMemo(
      () => deals.filter(createWonThisMonthFilter(now)).length,
      [deals, now],
    ),
    openSystemSizeKw: useMemo(() => sumOpenSystemSize(leads, deals), [deals, leads]),
    hasLeads: leads.length > 0,
  };
}
