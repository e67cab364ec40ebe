import {Grid, Skeleton, SkeletonGroup, useLayout} from '../../../design-system';

export function ReportSkeleton() {
  const {isTablet} = useLayout();
  return (
    <SkeletonGroup label="Loading the report">
      <Skeleton width={180} height={18} />
      <Grid columnCount={isTablet ? 4 : 2}>
        {[0, 1, 2, 3].map(index => (
          <Skeleton key={index} height={112} radius="card" />
        ))}
      </Grid>
      <Grid columnCount={isTablet ? 2 : 1}>
        <Skeleton height={190} radius="card" />
        <Skeleton height={190} radius="card" />
      </Grid>
    </SkeletonGroup>
  );
}
