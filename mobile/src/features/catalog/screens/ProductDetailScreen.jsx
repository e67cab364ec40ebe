import {Button, Grid, Screen, useLayout} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {StoredResultBanner} from '../../sync-status/StoredResultBanner';
import {useProducts} from '../api';
import {MissingProduct} from '../components/MissingProduct';
import {ProductContent} from '../components/ProductContent';

export function ProductDetailScreen({navigation, route}) {
  const {productId} = route.params;
  const {isTablet} = useLayout();
  const productQuery = useProducts();
  const product = productQuery.data?.find(({id}) => id === productId);
  const openForm = kind => navigation.navigate(ROUTES.enquiryForm, {kind, productId});

  if (!product) {
    return (
      <Screen onBack={navigation.goBack}>
        <MissingProduct productQuery={productQuery} />
      </Screen>
    );
  }
  return (
    <Screen
      title={product.name}
      eyebrow={product.category}
      onBack={navigation.goBack}
      banner={<StoredResultBanner query={productQuery} />}
      footer={
        <Grid gap={isTablet ? 'xl' : 'md'}>
          <Button variant="tonal" label="Enquire" onPress={() => openForm('enquiry')} />
          <Button label="Request quote" onPress={() => openForm('quote')} />
        </Grid>
      }>
      <ProductContent product={product} products={productQuery.data} />
    </Screen>
  );
}
