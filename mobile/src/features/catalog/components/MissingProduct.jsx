import {EmptyState, Skeleton, SkeletonGroup} from '../../../design-system';
import {SearchXIcon} from '../../../design-system/icons';
import {LoadFailure} from '../../sync-status/LoadFailure';
import {AskQuestionButton} from './AskQuestionButton';

/** Stands in for a product that `productQuery`, the result of `useProducts`, does not hold. */
export function MissingProduct({productQuery: {data: products, error, isFetching, refetch}}) {
  if (isFetching || (!products && !error)) {
    return (
      <SkeletonGroup label="Loading the product">
        <Skeleton height={260} radius="hero" />
        <Skeleton />
        <Skeleton width="70%" />
        <Skeleton height={180} radius="card" />
      </SkeletonGroup>
    );
  }
  if (error) return <LoadFailure subject="this product" onRetry={refetch} />;
  return (
    <EmptyState
      icon={SearchXIcon}
      title="This product is no longer listed"
      message="We can suggest something similar.">
      <AskQuestionButton variant="primary" />
    </EmptyState>
  );
}
