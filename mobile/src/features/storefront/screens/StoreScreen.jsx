import {useSelector} from 'react-redux';
import {EmptyState, Screen} from '../../../design-system';
import {ShoppingBagIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectOrganization} from '../../organization/organization';
import {WebPageScreen} from '../components/WebPageScreen';

/** A visitor's tab, and a screen above the tabs for a signed-in user. */
export function StoreScreen({navigation, route}) {
  const {storeUrl} = useSelector(selectOrganization);
  const onClose = route.name === ROUTES.store ? navigation.goBack : undefined;

  if (!storeUrl) {
    return (
      <Screen title="Store" onBack={onClose}>
        <EmptyState
          icon={ShoppingBagIcon}
          title="The store is closed"
          message="You can still browse the catalog and request a quote."
        />
      </Screen>
    );
  }
  return (
    <WebPageScreen key={storeUrl} title="Store" subject="Store" url={storeUrl} onClose={onClose} />
  );
}
