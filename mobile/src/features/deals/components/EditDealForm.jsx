import {useNavigation} from '@react-navigation/native';
import {
  DEAL_STAGE_LABELS,
  DEFAULT_PROBABILITY_BY_STAGE,
  getDealEditSchema,
  isClosedStage,
} from '@sunward/domain';
import {useDispatch} from 'react-redux';
import {FormTextField} from '../../../design-system';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {updateDeal} from '../dealChanges';
import {DealForm} from './DealForm';
import {LostReasonFields} from './LostReasonFields';

export function EditDealForm({baseDeal}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {formatMoneyInput} = useRegionalSettings();
  const {id, stage, currency} = baseDeal;
  const form = useValidatedForm({
    schema: getDealEditSchema(stage),
    context: {currency},
    defaultValues: {
      title: baseDeal.title,
      value: formatMoneyInput(baseDeal.value, currency),
      expectedCloseAt: baseDeal.expectedCloseAt,
      ...(!isClosedStage(stage) && {probability: String(baseDeal.probability)}),
      ...(stage === 'lost' && {lostReason: baseDeal.lostReason}),
    },
    onSubmit: fields => dispatch(updateDeal(baseDeal, fields)),
    onSaved: () => navigation.goBack(),
  });

  return (
    <DealForm
      form={form}
      draftName={`deal ${id} ${stage}`}
      title="Edit deal"
      subtitle={DEAL_STAGE_LABELS[stage]}
      currency={currency}
      submitLabel="Save deal">
      {isClosedStage(stage) ? null : (
        <FormTextField
          control={form.control}
          name="probability"
          label="Probability"
          suffix="%"
          hint={`Usually ${DEFAULT_PROBABILITY_BY_STAGE[stage]}% at this stage. Moving the deal resets it.`}
          inputMode="numeric"
          selectTextOnFocus
          onDone={form.submit}
        />
      )}
      {stage === 'lost' ? <LostReasonFields form={form} /> : null}
    </DealForm>
  );
}
