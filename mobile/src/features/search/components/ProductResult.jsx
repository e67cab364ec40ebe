import {getProductSummary} from '@sunward/domain';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {MenuRow, radius, RowGroup} from '../../../design-system';
import {joinDetails} from '../../../utils/formatText';
import {ProductImage} from '../../catalog/components/ProductImage';

export const ProductResult = memo(function ProductResultContent({product, onPress}) {
  return (
    <RowGroup>
      <MenuRow
        leading={<ProductImage path={product.imagePaths[0]} style={styles.thumbnail} />}
        title={product.name}
        subtitle={joinDetails(product.category, getProductSummary(product))}
        onPress={() => onPress(product.id)}
      />
    </RowGroup>
  );
});

const styles = StyleSheet.create({thumbnail: {width: 64, borderRadius: radius.sm}});
