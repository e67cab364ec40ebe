import {useSelector} from 'react-redux';
import {Banner, Text, useLayout} from '../../../design-system';
import {selectUnsentCount} from '../../../sync/outboxSelectors';
import {formatCount} from '../../../utils/formatText';
import {formatRange} from '../formatReport';
import {MemberTable} from './MemberTable';
import {OtherCurrenciesCard} from './OtherCurrenciesCard';
import {ReportCharts} from './ReportCharts';
import {ReportTiles} from './ReportTiles';

export function ReportContent({report}) {
  const unsentCount = useSelector(selectUnsentCount);
  const {isLargeText} = useLayout();
  const ranges = [formatRange(report), `compared with ${formatRange(report.previous)}`];

  return (
    <>
      <Text variant="secondary">{ranges.join(isLargeText ? '\n' : ' · ')}</Text>
      {unsentCount > 0 ? (
        <Banner
          tone="info"
          isCompact
          message={`${formatCount(unsentCount, 'unsent change is', 'unsent changes are')} not counted yet`}
        />
      ) : null}
      <ReportTiles report={report} />
      <ReportCharts report={report} />
      {report.members ? <MemberTable members={report.members} currency={report.currency} /> : null}
      {report.otherCurrencies.length > 0 ? <OtherCurrenciesCard report={report} /> : null}
    </>
  );
}
