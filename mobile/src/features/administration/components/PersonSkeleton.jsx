import {Card, Grid, Row, Skeleton, SkeletonGroup, Stack} from '../../../design-system';

export function PersonSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Row gap="md">
          <Skeleton width={56} height={56} radius="pill" />
          <Stack gap="sm" flex={1}>
            <Skeleton width="50%" height={16} />
            <Skeleton width={80} height={20} radius="pill" />
          </Stack>
        </Row>
      </Card>
      <Skeleton height={96} radius="card" />
      <Grid>
        <Skeleton height={84} radius="card" />
        <Skeleton height={84} radius="card" />
      </Grid>
      <Skeleton width={70} height={20} />
      <Skeleton height={128} radius="card" />
    </SkeletonGroup>
  );
}
