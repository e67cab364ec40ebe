import {getLeadName} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {Stack, Text} from '../../../design-system';
import {selectIsManager} from '../../../sync/sessionSlice';
import {joinDetails} from '../../../utils/formatText';
import {selectLead} from '../../leads/leadSelectors';
import {selectUserName} from '../../team/teamSelectors';

/** Returns `title` with a no-break space between a number and "kW". */
function preventUnitWrap(title) {
  return title.replace(/(\d) kW/g, '$1\u00A0kW');
}

function selectPeopleText(state, deal) {
  const lead = selectLead(state, deal.leadId);
  return joinDetails(
    lead ? getLeadName(lead) : 'Someone else’s lead',
    selectIsManager(state) && selectUserName(state, deal.ownerId),
  );
}

/** A card's title, above the deal's lead and, for a manager, its owner. `children` follow. */
export function DealTitle({deal, children}) {
  const peopleText = useSelector(state => selectPeopleText(state, deal));

  return (
    <Stack gap="none" flex={1}>
      <Text variant="bodyBold" numberOfLines={2}>
        {preventUnitWrap(deal.title)}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {peopleText}
      </Text>
      {children}
    </Stack>
  );
}
