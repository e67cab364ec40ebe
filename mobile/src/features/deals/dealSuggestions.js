import {getLeadName, roundToMajorUnit} from '@sunward/domain';
import {formatSystemSize} from '../../utils/formatText';
import {selectSolarSettings} from '../estimate/solarSettings';
import {selectOrganization} from '../organization/organization';

/** Returns a title such as "Whelan Dairy 39 kW", "Home 6.6 kW" or "Ann Park solar". */
export function suggestTitle(lead) {
  const systemSize = formatSystemSize(lead.systemSizeKw);
  if (systemSize) return `${lead.company ?? 'Home'} ${systemSize}`;
  return `${lead.company ?? getLeadName(lead)} solar`;
}

/** Returns the system size of `lead` at the organisation's price per kW, or null without either. */
export function selectSuggestedValue(state, lead) {
  const pricePerKw = selectSolarSettings(state)?.pricePerKw;
  if (!pricePerKw || !lead.systemSizeKw) return null;
  return roundToMajorUnit(lead.systemSizeKw * pricePerKw, selectOrganization(state).currency);
}
