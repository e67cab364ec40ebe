import {getProductSummary} from '@sunward/domain';
import {memo} from 'react';
import {MenuRow, RowGroup} from '../../../design-system';
import {SolarPanelIcon} from '../../../design-system/icons';
import {joinDetails} from '../../../utils/formatText';

export const ProductResult = memo(function ProductResultContent({product, onPress}) {
  return (
    <RowGroup>
      <MenuRow
        icon={SolarPanelIcon}
        tone="warning"
        title={product.name}
        subtitle={joinDetails(product.category, getProductSummary(product))}
        onPress={() => onPress(product.id)}
      />
    </RowGroup>
  );
});
