import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {IconButton} from '../../../design-system';
import {ClipboardListIcon, MessageSquareIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectRequests} from '../requestOutbox';

/** A header action: My requests with its unsent count or, before any request, a new enquiry. */
export function RequestsButton() {
  const navigation = useNavigation();
  const requests = useSelector(selectRequests);

  return requests.length === 0 ? (
    <IconButton
      icon={MessageSquareIcon}
      label="Send an enquiry"
      onPress={() => navigation.navigate(ROUTES.enquiryForm, {kind: 'enquiry'})}
    />
  ) : (
    <IconButton
      icon={ClipboardListIcon}
      label="My requests"
      badgeCount={requests.filter(({status}) => status !== 'sent').length}
      onPress={() => navigation.navigate(ROUTES.myRequests)}
    />
  );
}
