import {StyleSheet} from 'react-native';
import {Row, Stack, useLayout} from '../../../design-system';
import {ProductFacts} from './ProductFacts';
import {ProductGallery} from './ProductGallery';
import {ProductMedia} from './ProductMedia';
import {SimilarProducts} from './SimilarProducts';

/** Arranges the sections of `product`, one of `products`, for the size of the window. */
export function ProductContent({product, products}) {
  const {isTablet, isLandscape} = useLayout();
  const gallery = <ProductGallery product={product} />;
  const facts = <ProductFacts product={product} />;
  const media = <ProductMedia product={product} products={products} />;
  const similarProducts = <SimilarProducts product={product} products={products} />;

  if (!isTablet) {
    return (
      <>
        {gallery}
        {facts}
        {media}
        {similarProducts}
      </>
    );
  }
  // The gallery has the same parents in both orientations, so a rotation keeps an enlarged image open.
  return (
    <Stack gap={isLandscape ? 'xl' : 'md'} style={isLandscape ? styles.columns : null}>
      <Stack flex={isLandscape ? 1 : undefined}>
        {gallery}
        {isLandscape ? media : null}
      </Stack>
      {isLandscape ? (
        <Stack flex={1}>
          {facts}
          {similarProducts}
        </Stack>
      ) : (
        <Row gap="xl" align="flex-start">
          <Stack flex={1}>{facts}</Stack>
          <Stack flex={1}>
            {media}
            {similarProducts}
          </Stack>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({columns: {flexDirection: 'row', alignItems: 'flex-start'}});
