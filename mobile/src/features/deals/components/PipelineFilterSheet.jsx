import {Button, ChoiceField, Sheet} from '../../../design-system';
import {formatCount} from '../../../utils/formatText';
import {OwnerFilterField} from '../../team/OwnerFilterField';
import {PIPELINE_VIEWS} from '../pipelineViews';

const VIEW_OPTIONS = Object.entries(PIPELINE_VIEWS).map(([value, {label}]) => ({value, label}));

export function PipelineFilterSheet({
  isOpen,
  pipeline: {criteria, updateCriteria, deals},
  onClose,
}) {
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
      <OwnerFilterField value={criteria.ownerId} onChange={ownerId => updateCriteria({ownerId})} />
    </Sheet>
  );
}
