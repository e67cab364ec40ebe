import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Banner, MenuRow, RowGroup} from '../../../design-system';
import {UserCheckIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectLead} from '../../leads/leadSelectors';
import {selectUserName} from '../../team/teamSelectors';

/** `leadId` is null when the lead is deleted or belongs to another team. */
export function ConvertedLeadCard({leadId}) {
  const navigation = useNavigation();
  const lead = useSelector(state => selectLead(state, leadId));
  const ownerName = useSelector(state => lead && selectUserName(state, lead.ownerId));

  if (!leadId) {
    return <Banner tone="neutral" message="Its lead is with another team or has been deleted." />;
  }
  return (
    <RowGroup>
      <MenuRow
        icon={UserCheckIcon}
        tone="success"
        title="Open lead"
        subtitle={lead ? `Assigned to ${ownerName}` : 'Waiting to sync'}
        isDisabled={!lead}
        onPress={() => navigation.navigate(ROUTES.leadDetail, {leadId})}
      />
    </RowGroup>
  );
}
