import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {OptionPickerSheet, radius} from '../../../design-system';
import {joinDetails} from '../../../utils/formatText';
import {ProductImage} from '../../catalog/components/ProductImage';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {selectProductPrice} from '../productPrices';

/** `onSelect(line)` receives a line for the chosen product. Its `unitPrice` may be null. */
export function ProductPickerSheet({products, canUseDefaultPrices, onSelect, ...sheetProps}) {
  const {formatMoney} = useRegionalSettings();
  const prices = useSelector(
    state => products.map(({id}) => (canUseDefaultPrices ? selectProductPrice(state, id) : null)),
    shallowEqual,
  );

  const options = products.map(({name, category, imagePaths}, index) => ({
    value: index,
    label: name,
    leading: <ProductImage path={imagePaths[0]} style={styles.thumbnail} />,
    description: joinDetails(
      category,
      prices[index] === null ? 'No price' : formatMoney(prices[index]),
    ),
  }));

  return (
    <OptionPickerSheet
      {...sheetProps}
      title="Add from the catalog"
      options={options}
      onSelect={index =>
        onSelect({description: products[index].name, quantity: 1, unitPrice: prices[index]})
      }
    />
  );
}

const styles = StyleSheet.create({thumbnail: {width: 64, borderRadius: radius.sm}});
