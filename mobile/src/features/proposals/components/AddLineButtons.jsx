import {useState} from 'react';
import {Button, Grid} from '../../../design-system';
import {PlusIcon, SolarPanelIcon} from '../../../design-system/icons';
import {useProducts} from '../../catalog/api';
import {ProductPickerSheet} from './ProductPickerSheet';

export function AddLineButtons({canUseDefaultPrices, onAddProduct, onAddOther}) {
  const {data: products = []} = useProducts();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Grid columnCount={products.length > 0 ? 2 : 1} gap="sm">
        {products.length > 0 ? (
          <Button
            variant="tonal"
            size="medium"
            icon={SolarPanelIcon}
            label="Product"
            aria-label="Add a product"
            onPress={() => setIsPickerOpen(true)}
          />
        ) : null}
        <Button
          variant="tonal"
          size="medium"
          icon={PlusIcon}
          label="Other item"
          aria-label="Add another item"
          onPress={onAddOther}
        />
      </Grid>
      <ProductPickerSheet
        isOpen={isPickerOpen}
        products={products}
        canUseDefaultPrices={canUseDefaultPrices}
        onSelect={onAddProduct}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
