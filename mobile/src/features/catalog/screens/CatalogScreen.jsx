import {List, Screen, useLayout} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {SignOutNotice} from '../../auth/components/SignOutNotice';
import {EstimatePromoCard} from '../../estimate/EstimatePromoCard';
import {RefusedRequestBanner} from '../../requests/components/RefusedRequestBanner';
import {RequestsButton} from '../../requests/components/RequestsButton';
import {StoredResultBanner} from '../../sync-status/StoredResultBanner';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {useProducts} from '../api';
import {AdviceCard} from '../components/AdviceCard';
import {CatalogEmptyState} from '../components/CatalogEmptyState';
import {CatalogFilters} from '../components/CatalogFilters';
import {ProductCard} from '../components/ProductCard';
import {SignInButton} from '../components/SignInButton';
import {useProductFilters} from '../useProductFilters';

const WINDOW_WIDTH_PER_COLUMN = 250;

function getColumnCount({width, isLargeText}) {
  const columnCount = Math.max(2, Math.floor(width / WINDOW_WIDTH_PER_COLUMN));
  return isLargeText ? Math.ceil(columnCount / 2) : columnCount;
}

export function CatalogScreen({navigation}) {
  const columnCount = getColumnCount(useLayout());
  const productQuery = useProducts();
  const refreshProps = useQueryRefresh(productQuery.refetch);
  const {categories, matchingProducts, filters, setFilters, clearFilters} = useProductFilters(
    productQuery.data,
  );

  function renderProduct({item: product}) {
    return (
      <ProductCard
        product={product}
        onPress={() => navigation.navigate(ROUTES.productDetail, {productId: product.id})}
      />
    );
  }

  return (
    <Screen
      title="Catalog"
      width="full"
      isScrollable={false}
      banner={
        <>
          <SignOutNotice />
          <RefusedRequestBanner />
          <StoredResultBanner query={productQuery} />
        </>
      }
      actions={
        <>
          <RequestsButton />
          <SignInButton />
        </>
      }>
      <List
        data={matchingProducts}
        columnCount={columnCount}
        renderItem={renderProduct}
        header={
          <>
            {/* During a search the results need the room above the keyboard. */}
            {filters.query ? null : <EstimatePromoCard />}
            {categories.length > 0 ? (
              <CatalogFilters categories={categories} filters={filters} onChange={setFilters} />
            ) : null}
          </>
        }
        footer={matchingProducts.length > 0 ? <AdviceCard /> : null}
        emptyState={
          <CatalogEmptyState
            productQuery={productQuery}
            columnCount={columnCount}
            onClearFilters={clearFilters}
          />
        }
        {...refreshProps}
      />
    </Screen>
  );
}
