import {Card, Grid, Row, Skeleton, SkeletonGroup, Stack, useLayout} from '../../../design-system';

const ROW_COUNT = 6;

/** Has the shape of a search field above `columnCount` columns of `CatalogItemRow`. */
export function CatalogListSkeleton({columnCount}) {
  const {isLargeText} = useLayout();

  return (
    <SkeletonGroup>
      <Skeleton height={48} radius="control" />
      <Grid columnCount={columnCount}>
        {Array.from({length: ROW_COUNT * columnCount}, (_item, index) => (
          <Card key={index}>
            <Row gap="md">
              {isLargeText ? null : <Skeleton width={44} height={44} radius="control" />}
              <Stack gap="sm" flex={1}>
                <Skeleton width="60%" height={16} />
                <Skeleton width="40%" height={12} />
              </Stack>
            </Row>
          </Card>
        ))}
      </Grid>
    </SkeletonGroup>
  );
}
