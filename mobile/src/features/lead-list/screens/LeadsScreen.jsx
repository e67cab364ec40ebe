import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {EmptyState, Screen, SplitView, useLayout} from '../../../design-system';
import {UserIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {useCurrentTime} from '../../../utils/useCurrentTime';
import {LeadDetail} from '../../lead-detail/components/LeadDetail';
import {selectLead} from '../../leads/leadSelectors';
import {useLeadList} from '../../leads/useLeadList';
import {LeadListPane} from '../components/LeadListPane';

export function LeadsScreen({navigation, route}) {
  const {isTablet} = useLayout();
  const now = useCurrentTime();
  const leadList = useLeadList(route.params, now);
  const [chosenLeadId, setChosenLeadId] = useState(null);
  const openLead = useSelector(state => (isTablet ? selectLead(state, chosenLeadId) : undefined));
  // A tablet starts on the first lead and stays on it, whatever a sync adds above it.
  const firstLeadId = leadList.leads[0]?.id ?? null;
  if (isTablet && !openLead && chosenLeadId !== firstLeadId) setChosenLeadId(firstLeadId);

  const handleOpenLead = useCallback(
    leadId =>
      isTablet ? setChosenLeadId(leadId) : navigation.navigate(ROUTES.leadDetail, {leadId}),
    [isTablet, navigation],
  );

  return (
    <SplitView
      list={
        <LeadListPane
          leadList={leadList}
          now={now}
          openLeadId={openLead?.id}
          onOpenLead={handleOpenLead}
        />
      }
      detail={
        openLead ? (
          <LeadDetail key={openLead.id} lead={openLead} />
        ) : (
          <Screen>
            <EmptyState
              icon={UserIcon}
              tone="neutral"
              message="The lead that you choose appears here."
            />
          </Screen>
        )
      }
    />
  );
}
