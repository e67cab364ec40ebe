import {REPORT_PERIODS} from '@sunward/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Screen, SegmentedControl} from '../../../design-system';
import {selectIsManager} from '../../../sync/sessionSlice';
import {useCurrentTime} from '../../../utils/useCurrentTime';
import {QueryFailure} from '../../sync-status/QueryFailure';
import {StoredResultBanner} from '../../sync-status/StoredResultBanner';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {useReport} from '../api';
import {ReportContent} from '../components/ReportContent';
import {ReportSkeleton} from '../components/ReportSkeleton';

const PERIOD_OPTIONS = REPORT_PERIODS.map(period => ({value: period, label: `This ${period}`}));
const SCOPE_OPTIONS = [
  {value: 'me', label: 'Me'},
  {value: 'team', label: 'Team'},
];

export function ReportsScreen({navigation}) {
  const isManager = useSelector(selectIsManager);
  const now = useCurrentTime();
  const [period, setPeriod] = useState('month');
  const [managerScope, setManagerScope] = useState('team');
  const reportQuery = useReport({period, scope: isManager ? managerScope : 'me', now});
  const refreshProps = useQueryRefresh(reportQuery.refetch);

  function renderContent() {
    if (reportQuery.data) return <ReportContent report={reportQuery.data} />;
    if (reportQuery.error && !reportQuery.isFetching) {
      return <QueryFailure subject="this report" query={reportQuery} />;
    }
    return <ReportSkeleton />;
  }

  return (
    <Screen
      title="Reports"
      onBack={navigation.goBack}
      actions={
        isManager ? (
          <SegmentedControl
            label="Whose figures"
            options={SCOPE_OPTIONS}
            value={managerScope}
            onChange={setManagerScope}
          />
        ) : null
      }
      banner={<StoredResultBanner query={reportQuery} />}
      toolbar={
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      }
      {...refreshProps}>
      {renderContent()}
    </Screen>
  );
}
