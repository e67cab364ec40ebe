import {useSelector} from 'react-redux';
import {Banner, Text} from '../../../design-system';
import {selectUnsentCount} from '../../../sync/outboxSelectors';
import {formatCount, joinDetails} from '../../../utils/formatText';
import {formatRange} from '../formatReport';
import {MemberTable} from './MemberTable';
import {OtherCurrenciesCard} from './OtherCurrenciesCard';
import {ReportCharts} from './ReportCharts';
import {ReportTiles} from './ReportTiles';

export function ReportContent({report}) {
  const unsentCount = useSelector(selectUnsentCount);

  return (
    <>
      <Text variant="secondary">
        {joinDetails(formatRange(report), `compared with ${formatRange(report.previous)}`)}
      </Text>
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
