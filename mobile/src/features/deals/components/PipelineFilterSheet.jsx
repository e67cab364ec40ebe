import {useSelector} from 'react-redux';
import {Button, ChoiceField, SelectField, Sheet} from '../../../design-system';
import {selectIsManager} from '../../../sync/sessionSlice';
import {formatCount} from '../../../utils/formatText';
import {useOwnerOptions} from '../../team/useOwnerOptions';
import {PIPELINE_VIEWS} from '../pipelineViews';

const VIEW_OPTIONS = Object.entries(PIPELINE_VIEWS).map(([value, {label}]) => ({value, label}));

export function PipelineFilterSheet({
  isOpen,
  pipeline: {criteria, updateCriteria, deals},
  onClose,
}) {
  const isManager = useSelector(selectIsManager);
  const ownerOptions = useOwnerOptions();

  return (
    <Sheet
      isOpen={isOpen}
      title="Filter deals"
      onClose={onClose}
      footer={
        <Button label={`Show ${formatCount(deals.length, 'deal')}`} onPress={() => onClose()} />
      }>
      <ChoiceField
        label="Show"
        options={VIEW_OPTIONS}
        value={criteria.view}
        onChange={view => updateCriteria({view})}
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
