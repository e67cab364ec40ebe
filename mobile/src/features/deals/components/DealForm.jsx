import {useNavigation} from '@react-navigation/native';
import {Button, FormDateField, FormScreen, FormTextField} from '../../../design-system';
import {formatDay} from '../../../utils/formatDate';
import {AmountField} from '../../forms/AmountField';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {DraftBanner} from '../../forms/DraftBanner';
import {SubmitError} from '../../forms/SubmitError';
import {useFormDraft} from '../../forms/useFormDraft';

/** The screen and fields that creating and editing a deal share. `children` are further fields. */
export function DealForm({
  form,
  draftName,
  currency,
  valueHint,
  submitLabel,
  children,
  ...headerProps
}) {
  const navigation = useNavigation();
  const draft = useFormDraft(draftName, form);
  const {control, setFocus} = form;

  return (
    <FormScreen
      onBack={navigation.goBack}
      banner={<SubmitError form={form} />}
      footer={<Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />}
      {...headerProps}>
      <DraftBanner draft={draft} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        onNext={() => setFocus('value')}
      />
      <AmountField
        control={control}
        name="value"
        label="Value"
        currency={currency}
        hint={valueHint}
        selectTextOnFocus
        onDone={form.submit}
      />
      <FormDateField
        control={control}
        name="expectedCloseAt"
        label="Expected close"
        placeholder="Not set"
        formatValue={date => formatDay(date)}
        isClearable
      />
      {children}
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
