import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {FloatingActionButton, IconButton, List, Screen} from '../../../design-system';
import {ScanLineIcon, SlidersHorizontalIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {formatCount} from '../../../utils/formatText';
import {OrphanedNoteCard} from '../../activities/components/OrphanedNoteCard';
import {selectOrphanedNotes} from '../../activities/orphanedNotes';
import {LeadRow} from '../../leads/components/LeadRow';
import {SelectionButton} from '../../reassignment/components/SelectionButton';
import {getSelectionRowProps, getSelectionScreenProps} from '../../reassignment/selectionProps';
import {useSelection} from '../../reassignment/useSelection';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {useSyncRefresh} from '../../sync-status/useSyncRefresh';
import {LeadCriteriaSheet} from './LeadCriteriaSheet';
import {LeadListEmptyState} from './LeadListEmptyState';
import {LeadListToolbar} from './LeadListToolbar';

function describeCount({leads, totalCount}) {
  const total = formatCount(totalCount, 'lead');
  return leads.length === totalCount ? total : `${leads.length.toLocaleString('en')} of ${total}`;
}

export function LeadListPane({leadList, now, openLeadId, onOpenLead}) {
  const navigation = useNavigation();
  const refreshProps = useSyncRefresh();
  const selection = useSelection();
  const orphanedNotes = useSelector(selectOrphanedNotes);
  const [isCriteriaOpen, setIsCriteriaOpen] = useState(false);
  const listRef = useRef(null);
  const hasLeads = leadList.totalCount > 0;
  // The no-match state has its own button for a new lead, and a floating one would cover it.
  const hasNoMatches = hasLeads && leadList.leads.length === 0;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [leadList.criteria, orphanedNotes.length]);

  const renderLead = useCallback(
    ({item: lead}) => (
      <LeadRow
        lead={lead}
        now={now}
        isSelected={lead.id === openLeadId}
        {...getSelectionRowProps(selection, lead.id, onOpenLead)}
      />
    ),
    [now, onOpenLead, openLeadId, selection],
  );

  const noteCards = orphanedNotes.map(note => (
    <OrphanedNoteCard key={note.draftName} note={note} onSaved={onOpenLead} />
  ));

  return (
    <Screen
      title="Leads"
      subtitle={hasLeads ? describeCount(leadList) : undefined}
      isScrollable={false}
      banner={<SyncBanner />}
      toolbar={hasLeads ? <LeadListToolbar leadList={leadList} /> : null}
      actions={
        <>
          <IconButton
            icon={ScanLineIcon}
            label="Scan a business card"
            onPress={() => navigation.navigate(ROUTES.cardScan)}
          />
          {hasLeads ? <SelectionButton label="Select leads" selection={selection} /> : null}
          <IconButton
            icon={SlidersHorizontalIcon}
            label="Sort and filter"
            onPress={() => setIsCriteriaOpen(true)}
          />
        </>
      }
      floatingAction={
        hasNoMatches ? null : (
          <FloatingActionButton
            label="New lead"
            onPress={() => navigation.navigate(ROUTES.leadForm)}
          />
        )
      }
      {...getSelectionScreenProps(selection, 'leads', leadList.leads)}>
      <List
        ref={listRef}
        data={leadList.leads}
        renderItem={renderLead}
        header={noteCards.length > 0 ? noteCards : null}
        emptyState={<LeadListEmptyState leadList={leadList} />}
        {...refreshProps}
      />
      <LeadCriteriaSheet
        isOpen={isCriteriaOpen}
        leadList={leadList}
        onClose={() => setIsCriteriaOpen(false)}
      />
    </Screen>
  );
}
