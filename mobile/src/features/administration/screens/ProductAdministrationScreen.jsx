import {filterProducts} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {ConfirmationSheet} from '../../../design-system';
import {SolarPanelIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {joinDetails} from '../../../utils/formatText';
import {useProducts} from '../../catalog/api';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {selectProductPrice} from '../../proposals/productPrices';
import {useDeleteProductMutation} from '../catalogApi';
import {CatalogItemRow} from '../components/CatalogItemRow';
import {CatalogListScreen} from '../components/CatalogListScreen';
import {ProductThumbnail} from '../components/ProductThumbnail';
import {useRemoval} from '../useRemoval';

function ProductRow({product, ...rowProps}) {
  const {formatMoney} = useRegionalSettings();
  const price = useSelector(state => selectProductPrice(state, product.id));

  return (
    <CatalogItemRow
      leading={<ProductThumbnail path={product.imagePaths[0]} size={56} />}
      title={product.name}
      subtitle={joinDetails(product.category, price === null ? 'No price' : formatMoney(price))}
      {...rowProps}
    />
  );
}

export function ProductAdministrationScreen({navigation}) {
  const productsQuery = useProducts();
  const {requestRemoval, confirmationProps} = useRemoval(
    useDeleteProductMutation(),
    'It leaves the catalog for everyone, with its images and videos. Proposals that list it do not change.',
  );

  return (
    <CatalogListScreen
      title="Products"
      noun="product"
      query={productsQuery}
      emptyIcon={SolarPanelIcon}
      emptyMessage="What you add here appears in the catalog, for visitors and your team."
      filterItems={(products, query) => filterProducts(products, {query})}
      renderItem={({item: product}) => (
        <ProductRow
          product={product}
          onPress={() => navigation.navigate(ROUTES.productForm, {productId: product.id})}
          onRemove={() => requestRemoval(product)}
        />
      )}
      onAdd={() => navigation.navigate(ROUTES.productForm)}>
      <ConfirmationSheet {...confirmationProps} />
    </CatalogListScreen>
  );
}
