import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {MenuRow, RowGroup} from '../../design-system';
import {CalculatorIcon} from '../../design-system/icons';
import {ROUTES} from '../../navigation/routeNames';
import {formatSystemSize} from '../../utils/formatText';
import {selectHasSolarRegion} from './solarSettings';

/** Opens the savings estimate of `lead`. It has its own card, so none is left empty without a region. */
export function EstimateMenuRow({lead}) {
  const navigation = useNavigation();
  const hasRegion = useSelector(selectHasSolarRegion);
  if (!hasRegion) return null;

  return (
    <RowGroup>
      <MenuRow
        icon={CalculatorIcon}
        tone="warning"
        title="Savings estimate"
        subtitle={
          lead.systemSizeKw
            ? `Payback for ${formatSystemSize(lead.systemSizeKw)}`
            : 'Size a system from a power bill'
        }
        onPress={() => navigation.navigate(ROUTES.savingsEstimate, {leadId: lead.id})}
      />
    </RowGroup>
  );
}
