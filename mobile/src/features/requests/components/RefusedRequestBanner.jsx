import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {selectRequests} from '../requestOutbox';

/** A refusal can arrive long after the visitor left the form, so it is announced elsewhere. */
export function RefusedRequestBanner() {
  const navigation = useNavigation();
  const requests = useSelector(selectRequests);

  if (!requests.some(({status}) => status === 'refused')) return null;
  return (
    <Banner
      tone="error"
      isCompact
      title="A request was not sent"
      message="Tap to fix it"
      onPress={() => navigation.navigate(ROUTES.myRequests)}
    />
  );
}
