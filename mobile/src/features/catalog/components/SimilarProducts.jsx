import {useNavigation} from '@react-navigation/native';
import {findSimilarProducts, getProductSummary} from '@sunward/domain';
import {createThemedStyles, MenuRow, RowGroup, Section} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {ProductImage} from './ProductImage';

/** The alternatives to `product` among `products`. */
export function SimilarProducts({product, products}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const similarProducts = findSimilarProducts(products, product);

  if (similarProducts.length === 0) return null;
  return (
    <Section title="Similar products">
      <RowGroup>
        {similarProducts.map(similarProduct => (
          <MenuRow
            key={similarProduct.id}
            leading={<ProductImage path={similarProduct.imagePaths[0]} style={styles.thumbnail} />}
            title={similarProduct.name}
            subtitle={getProductSummary(similarProduct)}
            onPress={() => navigation.push(ROUTES.productDetail, {productId: similarProduct.id})}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = createThemedStyles(({radius}) => ({
  thumbnail: {width: 80, borderRadius: radius.tile},
}));
