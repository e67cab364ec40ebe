import {useNavigation} from '@react-navigation/native';
import {getLeadName} from '@sunward/domain';
import {useWatch} from 'react-hook-form';
import {Banner, Text} from '../../../design-system';
import {UserCheckIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {useDuplicateLeads} from '../useDuplicateLeads';

const FIELD_NOUNS = {phone: 'phone number', email: 'email'};

/** Returns the `message` of a `Banner` in `tone`, with the lead's name in bold. */
export function describeDuplicate({lead, matchedField}, tone = 'warning') {
  return (
    <>
      <Text variant="label" color={tone}>
        {getLeadName(lead)}
      </Text>
      {` is already a lead with this ${FIELD_NOUNS[matchedField]}.`}
    </>
  );
}

/** Warns, without blocking the save, when the form's phone or email belongs to another lead. */
export function DuplicateWarning({control, leadId}) {
  const navigation = useNavigation();
  const [phone, email] = useWatch({control, name: ['phone', 'email']});
  const [duplicate] = useDuplicateLeads({id: leadId, phone, email});

  if (!duplicate) return null;
  return (
    <Banner
      tone="warning"
      icon={UserCheckIcon}
      message={describeDuplicate(duplicate)}
      actionLabel="View"
      onAction={() => navigation.push(ROUTES.leadDetail, {leadId: duplicate.lead.id})}
    />
  );
}
