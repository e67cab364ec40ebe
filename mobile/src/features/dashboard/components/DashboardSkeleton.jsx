import {Grid, Skeleton, SkeletonGroup, Stack} from '../../../design-system';
import {DashboardColumns} from './DashboardColumns';

export function DashboardSkeleton() {
  return (
    <SkeletonGroup label="Loading your day">
      <DashboardColumns>
        <Stack>
          <Skeleton height={140} radius="card" />
          <Grid>
            {[0, 1, 2, 3].map(index => (
              <Skeleton key={index} height={82} radius="card" />
            ))}
          </Grid>
        </Stack>
        <Stack>
          <Skeleton width={72} height={18} />
          <Skeleton height={298} radius="card" />
        </Stack>
      </DashboardColumns>
    </SkeletonGroup>
  );
}
