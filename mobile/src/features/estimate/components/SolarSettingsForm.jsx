import {solarSettingsSchema} from '@sunward/domain';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button, Card, FormScreen, FormTextField, showToast, Text} from '../../../design-system';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {SubmitError} from '../../forms/SubmitError';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {saveSolarSettings} from '../solarSettings';
import {formatPriceInputs} from '../typedValues';
import {PriceFields} from './PriceFields';
import {RegionList} from './RegionList';

export function SolarSettingsForm({title, settings, onBack}) {
  const dispatch = useDispatch();
  const regionalSettings = useRegionalSettings();
  // The version that the form edits. It advances only after the user has been told of a conflict.
  const [version, setVersion] = useState(settings.version);
  const [hasConflict, setHasConflict] = useState(false);

  async function saveValues(values) {
    try {
      await dispatch(saveSolarSettings({...values, version}));
    } catch (error) {
      if (error.currentRecord) {
        setVersion(error.currentRecord.version);
        setHasConflict(true);
      }
      throw error;
    }
  }

  const form = useValidatedForm({
    schema: solarSettingsSchema,
    defaultValues: {
      ...formatPriceInputs(settings, regionalSettings),
      taxPercent: regionalSettings.formatDecimalInput(settings.taxPercent),
      regions: settings.regions,
    },
    onSubmit: saveValues,
    onSaved: () => {
      showToast({message: 'Solar settings saved', tone: 'success'});
      onBack();
    },
  });

  return (
    <FormScreen
      title={title}
      onBack={onBack}
      banner={<SubmitError form={form} />}
      footer={
        <Button
          label={hasConflict ? 'Replace their changes' : 'Save settings'}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <Card title="Defaults">
        <Text variant="secondary">
          Every estimate starts from these, and visitors can see them. Proposals add the tax.
        </Text>
        <PriceFields form={form} nextName="taxPercent">
          <FormTextField
            control={form.control}
            name="taxPercent"
            label="Tax rate"
            suffix="%"
            keyboardType="decimal-pad"
          />
        </PriceFields>
      </Card>
      <RegionList control={form.control} />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
