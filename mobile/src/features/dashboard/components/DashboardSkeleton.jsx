import {Grid, Skeleton, SkeletonGroup} from '../../../design-system';

export function DashboardSkeleton() {
  return (
    <SkeletonGroup label="Loading your day">
      <Skeleton height={140} radius="card" />
      <Grid>
        {[0, 1, 2, 3].map(index => (
          <Skeleton key={index} height={82} radius="card" />
        ))}
      </Grid>
      <Skeleton width={72} height={18} />
      <Skeleton height={240} radius="card" />
    </SkeletonGroup>
  );
}
