import {useSelector} from 'react-redux';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  List,
  ListSkeleton,
  Screen,
  Text,
} from '../../../design-system';
import {SolarPanelIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectIsSignedIn} from '../../../sync/sessionSlice';
import {SignOutNotice} from '../../auth/components/SignOutNotice';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {useProducts} from '../api';

function renderProduct({item: product}) {
  return (
    <Card gap="none">
      <Text variant="caption">{product.category}</Text>
      <Text variant="bodyBold">{product.name}</Text>
    </Card>
  );
}

export function CatalogScreen({navigation}) {
  const isSignedIn = useSelector(selectIsSignedIn);
  const {data: products, error, refetch} = useProducts();

  function renderEmptyState() {
    if (products) return <EmptyState icon={SolarPanelIcon} title="No products yet" />;
    return error ? <ErrorState onRetry={refetch} /> : <ListSkeleton hasAvatar={false} />;
  }

  return (
    <Screen
      title="Catalog"
      isScrollable={false}
      banner={
        <>
          <SignOutNotice />
          <SyncBanner />
        </>
      }
      actions={
        isSignedIn ? null : (
          <Button
            variant="tonal"
            size="medium"
            label="Sign in"
            onPress={() => navigation.navigate(ROUTES.signIn)}
          />
        )
      }>
      <List
        data={products ?? []}
        renderItem={renderProduct}
        emptyState={renderEmptyState()}
        onRefresh={refetch}
      />
    </Screen>
  );
}
