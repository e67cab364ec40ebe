import {getProductSummary} from '@sunward/domain';
import {StyleSheet} from 'react-native';
import {Card, Stack, Text} from '../../../design-system';
import {ProductImage} from './ProductImage';

export function ProductCard({product, onPress}) {
  const summary = getProductSummary(product);

  return (
    <Card padding="none" gap="none" style={styles.card} onPress={onPress}>
      <ProductImage path={product.imagePaths[0]} />
      <Stack gap="none" padding="md">
        <Text variant="caption" numberOfLines={1}>
          {product.category}
        </Text>
        <Text variant="bodyBold" numberOfLines={2}>
          {product.name}
        </Text>
        {summary ? (
          <Text variant="secondary" numberOfLines={2}>
            {summary}
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
