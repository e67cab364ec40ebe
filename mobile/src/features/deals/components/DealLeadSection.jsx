import {useNavigation} from '@react-navigation/native';
import {getLeadName} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {
  Avatar,
  Banner,
  IconButton,
  MenuRow,
  RowGroup,
  Section,
  useLayout,
} from '../../../design-system';
import {PhoneIcon, UserIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {joinDetails} from '../../../utils/formatText';
import {useContactActions} from '../../contact/useContactActions';
import {FollowUpCard} from '../../leads/components/FollowUpCard';
import {selectLead} from '../../leads/leadSelectors';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {selectUserName} from '../../team/teamSelectors';

function LinkedLead({deal, lead}) {
  const navigation = useNavigation();
  const {isCompact, isLargeText} = useLayout();
  const {formatPhone} = useRegionalSettings();
  const {callPhone} = useContactActions();
  const leadOwnerName = useSelector(state => selectUserName(state, lead.ownerId));
  const name = getLeadName(lead);
  const contact = lead.phone ? formatPhone(lead.phone).replaceAll(' ', '\u00A0') : lead.email;

  return (
    <>
      <RowGroup>
        <MenuRow
          leading={isCompact || isLargeText ? null : <Avatar name={name} />}
          title={name}
          subtitle={joinDetails(lead.company, contact)}
          onPress={() => navigation.navigate(ROUTES.leadDetail, {leadId: lead.id})}
          action={
            lead.phone ? (
              <IconButton
                variant="tonal"
                icon={PhoneIcon}
                label={`Call ${name}`}
                onPress={() => callPhone(lead.phone, lead.id, deal.id)}
              />
            ) : null
          }
        />
      </RowGroup>
      {lead.ownerId === deal.ownerId ? null : (
        <Banner
          tone="info"
          icon={UserIcon}
          title={`This lead belongs to ${leadOwnerName}`}
          message="The deal has a different owner."
        />
      )}
      <FollowUpCard lead={lead} />
    </>
  );
}

export function DealLeadSection({deal}) {
  const lead = useSelector(state => selectLead(state, deal.leadId));

  return (
    <Section title="Lead">
      {lead ? (
        <LinkedLead deal={deal} lead={lead} />
      ) : (
        <Banner
          tone="info"
          icon={UserIcon}
          title="This lead belongs to someone else"
          message="Ask your manager to reassign it if you need the contact details."
        />
      )}
    </Section>
  );
}
