import {Card, EmptyState, ListSkeleton, MenuRow, RowGroup} from '../../../design-system';
import {
  CircleAlertIcon,
  CircleCheckIcon,
  ClockIcon,
  FileSpreadsheetIcon,
} from '../../../design-system/icons';
import {formatDateTime} from '../../../utils/formatDate';
import {formatCount} from '../../../utils/formatText';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';

function describeJob({status, createdCount, failedCount}) {
  if (status === 'running') return {icon: ClockIcon, tone: 'primary', result: 'Importing'};
  const created = `${formatCount(createdCount, 'lead')} created`;
  if (status === 'failed')
    return {icon: CircleAlertIcon, tone: 'error', result: `Stopped, ${created}`};
  return failedCount > 0
    ? {
        icon: CircleAlertIcon,
        tone: 'warning',
        result: `${created}, ${formatCount(failedCount, 'row')} failed`,
      }
    : {icon: CircleCheckIcon, tone: 'success', result: created};
}

export function RecentImports({query, onOpen}) {
  if (!query.data) {
    return (
      <QueryPlaceholder
        subject="recent imports"
        query={query}
        skeleton={<ListSkeleton rowCount={2} />}
      />
    );
  }
  if (query.data.items.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={FileSpreadsheetIcon}
          title="No recent imports"
          message="The report of each import stays here for 30 days."
        />
      </Card>
    );
  }
  return (
    <RowGroup>
      {query.data.items.map(job => {
        const {icon, tone, result} = describeJob(job);
        return (
          <MenuRow
            key={job.id}
            icon={icon}
            tone={tone}
            title={job.fileName}
            subtitle={`${result}\n${formatDateTime(job.createdAt)}`}
            onPress={() => onOpen(job.id)}
          />
        );
      })}
    </RowGroup>
  );
}
