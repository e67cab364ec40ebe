import {Row, Skeleton, SkeletonGroup} from '../../../design-system';

export function WebPageSkeleton() {
  return (
    <SkeletonGroup label="Loading the content">
      <Skeleton width="45%" />
      <Skeleton height={160} radius="card" />
      <Row gap="md">
        <Skeleton flex={1} height={120} radius="card" />
        <Skeleton flex={1} height={120} radius="card" />
      </Row>
    </SkeletonGroup>
  );
}
