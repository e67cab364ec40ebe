import {Card, Row, Skeleton, SkeletonGroup, Stack} from '../../../design-system';

const ROW_COUNT = 3;

function renderCard(_card, index) {
  return (
    <Stack key={index} flex={1}>
      <Card padding="compact" gap="sm">
        <Skeleton height={112} radius="tile" />
        <Skeleton width="45%" height={10} />
        <Skeleton width="80%" />
        <Skeleton width="60%" height={10} />
      </Card>
    </Stack>
  );
}

export function CatalogSkeleton({columnCount}) {
  return (
    <SkeletonGroup label="Loading products">
      <Skeleton height={48} radius="control" />
      {Array.from({length: ROW_COUNT}, (_row, index) => (
        <Row key={index} gap="md">
          {Array.from({length: columnCount}, renderCard)}
        </Row>
      ))}
    </SkeletonGroup>
  );
}
