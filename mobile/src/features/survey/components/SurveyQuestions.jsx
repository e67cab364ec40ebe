import {
  ORIENTATION_LABELS,
  PHASE_COUNT_LABELS,
  ROOF_TYPE_LABELS,
  SHADING_LABELS,
  STOREY_COUNT_LABELS,
} from '@sunward/domain';
import {Card, FormChoiceField, FormTextField} from '../../../design-system';
import {toOptions} from '../../forms/toOptions';

const toNumericOptions = labels => toOptions(labels, Object.keys(labels).map(Number));

export function SurveyQuestions({control}) {
  const renderQuestion = (name, label, options) => (
    <FormChoiceField control={control} name={name} label={label} options={options} isClearable />
  );

  return (
    <>
      <Card title="Roof">
        {renderQuestion('roofType', 'Roof type', toOptions(ROOF_TYPE_LABELS))}
        {renderQuestion('storeyCount', 'Storeys', toNumericOptions(STOREY_COUNT_LABELS))}
        {renderQuestion('orientation', 'Orientation', toOptions(ORIENTATION_LABELS))}
        {renderQuestion('shading', 'Shading', toOptions(SHADING_LABELS))}
      </Card>
      <Card title="Electrical">
        {renderQuestion('phaseCount', 'Supply', toNumericOptions(PHASE_COUNT_LABELS))}
      </Card>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Access, cable run, hazards"
        multiline
      />
    </>
  );
}
