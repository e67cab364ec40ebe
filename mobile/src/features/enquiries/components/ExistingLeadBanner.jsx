import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../../design-system';
import {UserCheckIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {describeDuplicate} from '../../leads/components/DuplicateWarning';
import {useExistingLead} from '../useExistingLead';

export function ExistingLeadBanner({enquiry}) {
  const navigation = useNavigation();
  const existingLead = useExistingLead(enquiry);
  if (!existingLead) return null;

  return (
    <Banner
      tone="warning"
      icon={UserCheckIcon}
      message={describeDuplicate(existingLead)}
      actionLabel="View"
      onAction={() => navigation.navigate(ROUTES.leadDetail, {leadId: existingLead.lead.id})}
    />
  );
}
