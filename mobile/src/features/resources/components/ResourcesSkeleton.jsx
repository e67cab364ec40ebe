import {Card, Grid, Row, Skeleton, SkeletonGroup, Stack, useLayout} from '../../../design-system';

const ROW_COUNTS = [4, 3];

function renderRow(_row, index) {
  return (
    <Row key={index} gap="md">
      <Skeleton width={36} height={36} radius="tile" />
      <Stack gap="sm" flex={1}>
        <Skeleton width="70%" />
        <Skeleton width="25%" height={10} />
      </Stack>
    </Row>
  );
}

export function ResourcesSkeleton() {
  const {isTablet} = useLayout();

  return (
    <SkeletonGroup label="Loading resources">
      <Skeleton height={48} radius="control" />
      <Grid columnCount={isTablet ? ROW_COUNTS.length : 1}>
        {ROW_COUNTS.map((rowCount, index) => (
          <Stack key={index} gap="md">
            <Skeleton width={88} />
            <Card gap="xl">{Array.from({length: rowCount}, renderRow)}</Card>
          </Stack>
        ))}
      </Grid>
    </SkeletonGroup>
  );
}
