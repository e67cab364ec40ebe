import {Button, Grid, Row, Screen, Stack, useLayout} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {StoredResultBanner} from '../../sync-status/StoredResultBanner';
import {useProducts} from '../api';
import {MissingProduct} from '../components/MissingProduct';
import {ProductFacts} from '../components/ProductFacts';
import {ProductGallery} from '../components/ProductGallery';
import {ProductMedia} from '../components/ProductMedia';
import {SimilarProducts} from '../components/SimilarProducts';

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
      {isTablet ? (
        <Row gap="xl" align="flex-start">
          <Stack flex={1}>
            <ProductGallery product={product} />
            <ProductMedia product={product} products={productQuery.data} />
          </Stack>
          <Stack flex={1}>
            <ProductFacts product={product} />
            <SimilarProducts product={product} products={productQuery.data} />
          </Stack>
        </Row>
      ) : (
        <>
          <ProductGallery product={product} />
          <ProductFacts product={product} />
          <ProductMedia product={product} products={productQuery.data} />
          <SimilarProducts product={product} products={productQuery.data} />
        </>
      )}
    </Screen>
  );
}
