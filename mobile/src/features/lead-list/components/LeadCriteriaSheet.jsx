import {Button, ChoiceField, Sheet} from '../../../design-system';
import {formatCount} from '../../../utils/formatText';
import {toOptions} from '../../forms/toOptions';
import {LEAD_SORT_ORDERS} from '../../leads/leadSorting';
import {QUICK_FILTER_LABELS} from '../../leads/useLeadList';
import {OwnerFilterField} from '../../team/OwnerFilterField';

const SORT_OPTIONS = Object.entries(LEAD_SORT_ORDERS).map(([value, {label}]) => ({value, label}));

export function LeadCriteriaSheet({isOpen, leadList, onClose}) {
  const {criteria, updateCriteria, leads} = leadList;

  return (
    <Sheet
      isOpen={isOpen}
      title="Sort and filter"
      onClose={onClose}
      footer={
        <Button label={`Show ${formatCount(leads.length, 'lead')}`} onPress={() => onClose()} />
      }>
      <ChoiceField
        label="Sort by"
        options={SORT_OPTIONS}
        value={criteria.sortOrder}
        onChange={sortOrder => updateCriteria({sortOrder})}
      />
      <ChoiceField
        label="Show only"
        options={toOptions(QUICK_FILTER_LABELS)}
        value={criteria.quickFilter}
        isClearable
        onChange={quickFilter => updateCriteria({quickFilter})}
      />
      <OwnerFilterField value={criteria.ownerId} onChange={ownerId => updateCriteria({ownerId})} />
    </Sheet>
  );
}
