import {solarSettingsSchema} from '@sunward/domain';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  Button,
  Card,
  ErrorState,
  FormScreen,
  FormTextField,
  ListSkeleton,
  Screen,
  showToast,
  Text,
} from '../../../design-system';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {getErrorMessage} from '../../forms/getErrorMessage';
import {SubmitError} from '../../forms/SubmitError';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {PriceFields} from '../components/PriceFields';
import {RegionList} from '../components/RegionList';
import {refreshSolarSettings, saveSolarSettings, selectSolarSettings} from '../solarSettings';
import {formatPriceInputs} from '../typedValues';

const TITLE = 'Solar settings';

function SettingsEditor({settings, onBack}) {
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
      title={TITLE}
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

/** It edits only freshly fetched settings, since saving needs a connection anyway. */
export function SolarSettingsScreen({navigation}) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSolarSettings);
  const [load, setLoad] = useState({status: 'loading'});

  useEffect(() => {
    if (load.status !== 'loading') return;
    dispatch(refreshSolarSettings()).then(
      () => setLoad({status: 'loaded'}),
      error => setLoad({status: 'failed', error}),
    );
  }, [dispatch, load.status]);

  if (load.status === 'loaded') {
    return <SettingsEditor settings={settings} onBack={navigation.goBack} />;
  }
  return (
    <Screen title={TITLE} width="narrow" onBack={navigation.goBack}>
      {load.status === 'loading' ? (
        <ListSkeleton rowCount={5} />
      ) : (
        <ErrorState
          title="The settings did not load"
          message={getErrorMessage(load.error)}
          onRetry={() => setLoad({status: 'loading'})}
        />
      )}
    </Screen>
  );
}
