import {Grid, Skeleton, SkeletonGroup} from '../../../design-system';

export function WebPageSkeleton() {
  return (
    <SkeletonGroup label="Loading the content">
      <Skeleton width="45%" />
      <Skeleton height={160} radius="card" />
      <Grid>
        <Skeleton height={120} radius="card" />
        <Skeleton height={120} radius="card" />
      </Grid>
    </SkeletonGroup>
  );
}
