import {shallowEqual, useSelector} from 'react-redux';
import {OptionPickerSheet} from '../../../design-system';
import {joinDetails} from '../../../utils/formatText';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {selectProductPrice} from '../productPrices';

/** `onSelect(line)` receives one of the chosen product, with a null price if it has none. */
export function ProductPickerSheet({products, onSelect, ...sheetProps}) {
  const {formatMoney} = useRegionalSettings();
  const prices = useSelector(
    state => products.map(({id}) => selectProductPrice(state, id)),
    shallowEqual,
  );

  const options = products.map(({name, category}, index) => ({
    value: index,
    label: name,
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
