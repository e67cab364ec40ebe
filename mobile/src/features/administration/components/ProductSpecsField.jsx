import {MAX_SPEC_COUNT} from '@sunward/domain';
import {useFieldArray} from 'react-hook-form';
import {
  Button,
  Card,
  Field,
  FormTextField,
  Grid,
  Row,
  Section,
  Text,
  useLayout,
} from '../../../design-system';
import {PlusIcon} from '../../../design-system/icons';
import {ItemOrderButtons} from './ItemOrderButtons';

export function ProductSpecsField({form}) {
  const {control} = form;
  const {isCompact} = useLayout();
  const {fields: rows, append, move, remove} = useFieldArray({control, name: 'specRows'});

  return (
    <Section title="Specs">
      {rows.map((row, index) => (
        <Card key={row.id} padding="compact" gap="none">
          <Row justify="space-between">
            <Text variant="label" color="textSecondary">{`Spec ${index + 1}`}</Text>
            <ItemOrderButtons
              itemName={`spec ${index + 1}`}
              index={index}
              count={rows.length}
              onMove={newIndex => move(index, newIndex)}
              onRemove={() => remove(index)}
            />
          </Row>
          <Grid columnCount={isCompact ? 1 : 2} gap="sm">
            <FormTextField
              control={control}
              name={`specRows.${index}.name`}
              aria-label={`Spec ${index + 1} name`}
              placeholder="Name"
              onNext={() => form.setFocus(`specRows.${index}.value`)}
            />
            <FormTextField
              control={control}
              name={`specRows.${index}.value`}
              aria-label={`Spec ${index + 1} value`}
              placeholder="Value"
            />
          </Grid>
        </Card>
      ))}
      <Field hint="Such as Power, 440 W. The first two appear on the product’s card.">
        <Button
          variant="tonal"
          label="Add spec"
          icon={PlusIcon}
          isDisabled={rows.length >= MAX_SPEC_COUNT}
          onPress={() => append({name: '', value: ''})}
        />
      </Field>
    </Section>
  );
}
