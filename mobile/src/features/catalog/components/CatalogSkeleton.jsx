import {StyleSheet} from 'react-native';
import {Card, Row, Skeleton, SkeletonGroup, Stack} from '../../../design-system';
import {PRODUCT_IMAGE_ASPECT_RATIO} from './ProductImage';

const ROW_COUNT = 3;
const CHIP_WIDTHS = [48, 80, 96];

function renderCard(_card, index) {
  return (
    <Stack key={index} flex={1}>
      <Card padding="none" gap="none">
        <Skeleton style={styles.image} />
        <Stack gap="sm" padding="md">
          <Skeleton width="45%" height={10} />
          <Skeleton width="80%" />
          <Skeleton width="60%" height={10} />
        </Stack>
      </Card>
    </Stack>
  );
}

export function CatalogSkeleton({columnCount}) {
  return (
    <SkeletonGroup label="Loading products">
      <Skeleton height={48} radius="control" />
      <Row>
        {CHIP_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={36} radius="pill" />
        ))}
      </Row>
      {Array.from({length: ROW_COUNT}, (_row, index) => (
        <Row key={index} gap="md">
          {Array.from({length: columnCount}, renderCard)}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  image: {height: 'auto', aspectRatio: PRODUCT_IMAGE_ASPECT_RATIO, borderRadius: 0},
});
