import {calculateLineTotal} from '@sunward/domain';
import {MenuRow, Text, useLayout} from '../../../design-system';
import {useRegionalSettings} from '../../organization/useRegionalSettings';

export function ProposalLineRow({line, currency, onPress}) {
  const {isLargeText} = useLayout();
  const {formatMoney} = useRegionalSettings();
  const factorsText = `${line.quantity} × ${formatMoney(line.unitPrice, currency)}`;
  const totalText = formatMoney(calculateLineTotal(line), currency);

  // Large text leaves no room for the total beside the description.
  return (
    <MenuRow
      title={line.description}
      subtitle={isLargeText ? `${factorsText} = ${totalText}` : factorsText}
      trailing={isLargeText ? null : <Text variant="bodyBold">{totalText}</Text>}
      onPress={onPress}
    />
  );
}
