import {ENQUIRY_STATUS_LABELS, ENQUIRY_STATUSES} from '@sunward/domain';
import {useCallback} from 'react';
import {CountTabs, EmptyState, List, ListSkeleton, Screen} from '../../../design-system';
import {CircleXIcon, InboxIcon, UserCheckIcon} from '../../../design-system/icons';
import {useCurrentTime} from '../../../utils/useCurrentTime';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
import {StoredResultBanner} from '../../sync-status/StoredResultBanner';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {useQueueSummary} from '../queueQueries';
import {EnquiryRow} from './EnquiryRow';

const EMPTY_STATE_BY_STATUS = {
  open: {
    icon: InboxIcon,
    tone: 'success',
    title: 'No one is waiting',
    message: 'Enquiries and quote requests from the catalog arrive here.',
  },
  converted: {
    icon: UserCheckIcon,
    title: 'Nothing converted yet',
    message: 'Choose an open enquiry and convert it to give it to a team member.',
  },
  closed: {
    icon: CircleXIcon,
    tone: 'neutral',
    title: 'Nothing closed',
    message: 'Close an enquiry that needs no follow-up. You can reopen it here.',
  },
};

export function EnquiryListPane({
  status,
  listQuery,
  openEnquiryId,
  onStatusChange,
  onOpenEnquiry,
  onBack,
}) {
  const now = useCurrentTime();
  const summaryQuery = useQueueSummary();
  const refreshProps = useQueryRefresh(() =>
    Promise.all([listQuery.refetch(), summaryQuery.refetch()]),
  );
  const statusOptions = ENQUIRY_STATUSES.map(value => ({
    value,
    label: ENQUIRY_STATUS_LABELS[value],
    count: summaryQuery.data?.[`${value}Count`],
  }));

  const renderEnquiry = useCallback(
    ({item: enquiry}) => (
      <EnquiryRow
        enquiry={enquiry}
        now={now}
        isSelected={enquiry.id === openEnquiryId}
        onPress={onOpenEnquiry}
      />
    ),
    [now, onOpenEnquiry, openEnquiryId],
  );

  function renderEmptyState() {
    if (listQuery.data) return <EmptyState {...EMPTY_STATE_BY_STATUS[status]} />;
    return (
      <QueryPlaceholder
        subject="the enquiries"
        query={listQuery}
        skeleton={<ListSkeleton label="Loading enquiries" />}
      />
    );
  }

  return (
    <Screen
      title="Enquiries"
      isScrollable={false}
      onBack={onBack}
      banner={<StoredResultBanner query={listQuery} />}
      toolbar={<CountTabs options={statusOptions} value={status} onChange={onStatusChange} />}>
      <List
        key={status}
        data={listQuery.data ?? []}
        renderItem={renderEnquiry}
        emptyState={renderEmptyState()}
        footer={listQuery.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
        onEndReached={listQuery.loadNextPage}
        {...refreshProps}
      />
    </Screen>
  );
}
