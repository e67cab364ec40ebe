import {View} from 'react-native';
import {
  Card,
  createThemedStyles,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
} from '../../../design-system';
import {PRODUCT_IMAGE_ASPECT_RATIO} from './ProductImage';

const ROW_COUNT = 3;
const CHIP_WIDTHS = [48, 80, 96];

function ProductCardSkeleton() {
  const styles = useStyles();

  return (
    <Stack flex={1}>
      <Card padding="none" gap="none">
        <View style={styles.image} />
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
          {Array.from({length: columnCount}, (_card, columnIndex) => (
            <ProductCardSkeleton key={columnIndex} />
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  image: {aspectRatio: PRODUCT_IMAGE_ASPECT_RATIO, backgroundColor: colors.border},
}));
