import {useNavigation} from '@react-navigation/native';
import {formatPayback} from '@sunward/domain';
import {useState} from 'react';
import {Button} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {formatSystemSize} from '../../../utils/formatText';
import {useSaveAction} from '../../forms/useSaveAction';
import {saveEstimate} from '../estimateChanges';
import {useEstimateFormatters} from '../useEstimateFormatters';

function QuoteRequestButton({estimate}) {
  const navigation = useNavigation();
  const {formatEnergy, formatEstimatedMoney} = useEstimateFormatters();

  function openQuoteForm() {
    const {assumptions, projection} = estimate;
    const message = [
      `I would like a quote for a ${formatSystemSize(assumptions.systemSizeKw)} system in ${assumptions.regionName}.`,
      `We use about ${formatEnergy(assumptions.annualUsageKwh)} a year.`,
      `Estimated first-year saving: ${formatEstimatedMoney(projection.annualSavings)}.`,
      `Estimated payback: ${formatPayback(projection.paybackYears)}.`,
    ].join(' ');
    navigation.navigate(ROUTES.enquiryForm, {kind: 'quote', message});
  }

  return <Button label="Request a quote" isDisabled={!estimate} onPress={openQuoteForm} />;
}

/** The main action: add the estimate to a deal's proposal, save its size to a lead, or ask for a quote. */
export function EstimateAction({estimate, lead, deal}) {
  const navigation = useNavigation();
  const saveAction = useSaveAction();
  const [isSaving, setIsSaving] = useState(false);

  async function handleSave() {
    const {assumptions} = estimate;
    const message = deal
      ? 'Estimate added to the proposal'
      : `${formatSystemSize(assumptions.systemSizeKw)} saved to the lead`;
    setIsSaving(true);
    if (await saveAction(saveEstimate({lead, deal, assumptions}), message)) navigation.goBack();
    else setIsSaving(false);
  }

  if (!lead && !deal) return <QuoteRequestButton estimate={estimate} />;
  return (
    <Button
      label={deal ? 'Add to proposal' : 'Save size to lead'}
      isDisabled={!estimate}
      isLoading={isSaving}
      onPress={handleSave}
    />
  );
}
