import {LEAD_STATUS_LABELS, LEAD_STATUSES} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {Chip, ChipRow, SearchField} from '../../../design-system';
import {ActiveFilterChip} from '../../forms/ActiveFilterChip';
import {QUICK_FILTER_LABELS} from '../../leads/useLeadList';
import {selectUserName} from '../../team/teamSelectors';

export function LeadListToolbar({leadList: {criteria, updateCriteria, statusCounts}}) {
  const {query, status, quickFilter, ownerId} = criteria;
  const ownerName = useSelector(state => (ownerId ? selectUserName(state, ownerId) : null));

  return (
    <>
      <SearchField
        placeholder="Name, company or phone"
        value={query}
        onChangeText={text => updateCriteria({query: text})}
      />
      <ChipRow>
        {quickFilter ? (
          <ActiveFilterChip
            label={QUICK_FILTER_LABELS[quickFilter]}
            onRemove={() => updateCriteria({quickFilter: null})}
          />
        ) : null}
        {ownerName ? (
          <ActiveFilterChip label={ownerName} onRemove={() => updateCriteria({ownerId: null})} />
        ) : null}
        <Chip
          label="All"
          isSelected={status === null}
          onPress={() => updateCriteria({status: null})}
        />
        {LEAD_STATUSES.map(value => (
          <Chip
            key={value}
            label={LEAD_STATUS_LABELS[value]}
            count={statusCounts[value]}
            isSelected={status === value}
            onPress={() => updateCriteria({status: status === value ? null : value})}
          />
        ))}
      </ChipRow>
    </>
  );
}
