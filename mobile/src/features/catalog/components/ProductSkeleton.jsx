import {Card, Grid, Row, Skeleton, SkeletonGroup, Stack, useLayout} from '../../../design-system';

const SPEC_ROW_COUNT = 4;

/** Has the shape of `ProductContent`: the gallery, the description and the specifications. */
export function ProductSkeleton() {
  const {isTablet, isLandscape} = useLayout();

  return (
    <SkeletonGroup label="Loading the product">
      <Grid columnCount={isTablet && isLandscape ? 2 : 1} gap={isTablet ? 'xl' : 'md'}>
        <Skeleton height={isTablet ? 400 : 260} radius="hero" />
        <Stack>
          <Skeleton />
          <Skeleton width="70%" />
          <Skeleton width={120} height={20} />
          <Card>
            <Stack gap="xl">
              {Array.from({length: SPEC_ROW_COUNT}, (_row, index) => (
                <Row key={index} justify="space-between">
                  <Skeleton width="35%" />
                  <Skeleton width="20%" />
                </Row>
              ))}
            </Stack>
          </Card>
        </Stack>
      </Grid>
    </SkeletonGroup>
  );
}
