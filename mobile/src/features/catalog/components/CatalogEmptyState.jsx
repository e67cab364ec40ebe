import {EmptyState} from '../../../design-system';
import {SearchXIcon, SolarPanelIcon} from '../../../design-system/icons';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
import {AskQuestionButton} from './AskQuestionButton';
import {CatalogSkeleton} from './CatalogSkeleton';

/** Explains why the grid shows no product. `productQuery` is the result of `useProducts`. */
export function CatalogEmptyState({productQuery, columnCount, onClearFilters}) {
  const {data: products} = productQuery;

  if (!products) {
    return (
      <QueryPlaceholder
        subject="the catalog"
        query={productQuery}
        skeleton={<CatalogSkeleton columnCount={columnCount} />}
      />
    );
  }
  if (products.length === 0) {
    return (
      <EmptyState
        icon={SolarPanelIcon}
        title="No products yet"
        message="Tell us what you are looking for and we will be in touch.">
        <AskQuestionButton variant="primary" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchXIcon}
      title="No matching products"
      message="Try another word or category."
      actionLabel="Show all products"
      onAction={onClearFilters}>
      <AskQuestionButton />
    </EmptyState>
  );
}
