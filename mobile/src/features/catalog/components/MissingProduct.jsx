import {EmptyState} from '../../../design-system';
import {SearchXIcon} from '../../../design-system/icons';
import {QueryFailure} from '../../sync-status/QueryFailure';
import {AskQuestionButton} from './AskQuestionButton';
import {ProductSkeleton} from './ProductSkeleton';

/** Stands in for a product that `productQuery`, the result of `useProducts`, does not hold. */
export function MissingProduct({productQuery}) {
  const {data: products, error, isFetching} = productQuery;

  if (isFetching || (!products && !error)) return <ProductSkeleton />;
  if (error) return <QueryFailure subject="this product" query={productQuery} />;
  return (
    <EmptyState
      icon={SearchXIcon}
      title="This product is no longer listed"
      message="We can suggest something similar.">
      <AskQuestionButton variant="primary" />
    </EmptyState>
  );
}
