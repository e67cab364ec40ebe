import {DELETED_LEAD_RETENTION_DAY_COUNT} from '@sunward/domain';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useSelector} from 'react-redux';
import {EmptyState, List, Screen, useLayout} from '../../../design-system';
import {ArchiveRestoreIcon} from '../../../design-system/icons';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {ConnectionBanner} from '../../sync-status/ConnectionBanner';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {useListDeletedLeadsQuery} from '../api';
import {DeletedLeadRow} from '../components/DeletedLeadRow';

function selectUnsentDeletionCount(state) {
  return selectOutboxEntries(state).filter(entry => entry.operation === 'deleteLead').length;
}

/** A delete waits in the outbox for its undo period, so the list is fetched again once it is sent. */
function useRefetchAfterDeletion(query) {
  const unsentCount = useSelector(selectUnsentDeletionCount);
  const previousCountRef = useRef(unsentCount);
  const refetchLeads = useEffectEvent(() => query.refetch());

  useEffect(() => {
    if (unsentCount < previousCountRef.current) refetchLeads();
    previousCountRef.current = unsentCount;
  }, [unsentCount]);
}

function renderLead({item: lead}) {
  // The key keeps a recycled row from showing another lead's restore as in progress.
  return <DeletedLeadRow key={lead.id} lead={lead} />;
}

export function RecentlyDeletedScreen({navigation}) {
  const {isTablet} = useLayout();
  const leadsQuery = useListDeletedLeadsQuery();
  const refreshProps = useQueryRefresh(leadsQuery.refetch);
  useRefetchAfterDeletion(leadsQuery);

  const emptyState = leadsQuery.data ? (
    <EmptyState
      icon={ArchiveRestoreIcon}
      title="No deleted leads"
      message="A lead that you delete waits here with its deals and history, in case you need it back."
    />
  ) : (
    <QueryPlaceholder subject="deleted leads" query={leadsQuery} />
  );

  return (
    <Screen
      title="Recently deleted"
      subtitle={`Leads are kept for ${DELETED_LEAD_RETENTION_DAY_COUNT} days`}
      isScrollable={false}
      onBack={navigation.goBack}
      banner={<ConnectionBanner query={leadsQuery} />}>
      <List
        data={leadsQuery.data ?? []}
        columnCount={isTablet ? 2 : 1}
        renderItem={renderLead}
        emptyState={emptyState}
        {...refreshProps}
      />
    </Screen>
  );
}
