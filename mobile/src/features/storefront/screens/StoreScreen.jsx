import {useSelector} from 'react-redux';
import {EmptyState, Screen} from '../../../design-system';
import {ShoppingBagIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {SignInButton} from '../../catalog/components/SignInButton';
import {selectIsOrganizationLoaded, selectOrganization} from '../../organization/organization';
import {StoreUrlLoader} from '../components/StoreUrlLoader';
import {WebPageScreen} from '../components/WebPageScreen';

/** A visitor's tab, and a screen above the tabs for a signed-in user. */
export function StoreScreen({navigation, route}) {
  const {storeUrl} = useSelector(selectOrganization);
  const isOrganizationLoaded = useSelector(selectIsOrganizationLoaded);
  const onClose = route.name === ROUTES.store ? navigation.goBack : undefined;

  if (!storeUrl) {
    return (
      <Screen title="Store" width="full" actions={<SignInButton />} onBack={onClose}>
        {isOrganizationLoaded ? (
          <EmptyState
            icon={ShoppingBagIcon}
            title="The store is closed"
            message="You can still browse the catalog and request a quote."
            actionLabel="Browse the catalog"
            onAction={() => navigation.popTo(ROUTES.tabs, {screen: ROUTES.catalog})}
          />
        ) : (
          <StoreUrlLoader />
        )}
      </Screen>
    );
  }
  return (
    <WebPageScreen
      key={storeUrl}
      title="Store"
      subject="Store"
      url={storeUrl}
      action={<SignInButton />}
      onClose={onClose}
    />
  );
}
