import {useSelector} from 'react-redux';
import {Button, ChoiceField, SelectField, Sheet} from '../../../design-system';
import {selectIsManager} from '../../../sync/sessionSlice';
import {formatCount} from '../../../utils/formatText';
import {toOptions} from '../../forms/toOptions';
import {LEAD_SORT_ORDERS} from '../../leads/leadSorting';
import {QUICK_FILTER_LABELS} from '../../leads/useLeadList';
import {useOwnerOptions} from '../../team/useOwnerOptions';

const SORT_OPTIONS = Object.entries(LEAD_SORT_ORDERS).map(([value, {label}]) => ({value, label}));

export function LeadCriteriaSheet({isOpen, leadList, onClose}) {
  const {criteria, updateCriteria, leads} = leadList;
  const isManager = useSelector(selectIsManager);
  const ownerOptions = useOwnerOptions();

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
      {isManager ? (
        <SelectField
          label="Owner"
          placeholder="Anyone"
          options={ownerOptions}
          value={criteria.ownerId}
          isClearable
          onChange={ownerId => updateCriteria({ownerId})}
        />
      ) : null}
    </Sheet>
  );
}
