import {useNavigation} from '@react-navigation/native';
import {formatPayback, projectProposalSavings} from '@sunward/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ConfirmationSheet, IconButton, MenuRow, RowGroup} from '../../../design-system';
import {CalculatorIcon, TrashIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {formatSystemSize} from '../../../utils/formatText';
import {selectHasSolarRegion} from '../../estimate/solarSettings';
import {useEstimateFormatters} from '../../estimate/useEstimateFormatters';
import {useSaveAction} from '../../forms/useSaveAction';
import {saveProposal} from '../proposalChanges';

/** The estimate that the PDF includes. It is saved at once, apart from the form's fields. */
export function ProposalEstimate({deal, proposal, typedProposal, canUseDefaultPrices}) {
  const navigation = useNavigation();
  const saveAction = useSaveAction();
  const {formatEstimatedMoney} = useEstimateFormatters();
  const hasRegion = useSelector(selectHasSolarRegion);
  const [isConfirming, setIsConfirming] = useState(false);
  const {estimate} = proposal;
  const canEdit = hasRegion && canUseDefaultPrices;
  const openEstimate = () => navigation.navigate(ROUTES.savingsEstimate, {dealId: deal.id});

  function describeEstimate() {
    const {annualSavings, paybackYears} = projectProposalSavings(typedProposal);
    const savingText = `Saves about ${formatEstimatedMoney(annualSavings, deal.currency)} a\u00A0year`;
    return typedProposal.lines.length > 0
      ? `${savingText}\nPayback: ${formatPayback(paybackYears)}`
      : savingText;
  }

  if (!estimate && !canEdit) return null;
  return (
    <>
      <RowGroup>
        <MenuRow
          icon={CalculatorIcon}
          tone="warning"
          title={
            estimate
              ? `${formatSystemSize(estimate.systemSizeKw)} estimate`
              : 'Add a savings estimate'
          }
          subtitle={estimate ? describeEstimate() : 'Shows savings and payback in the PDF'}
          action={
            estimate ? (
              <IconButton
                variant="plain"
                icon={TrashIcon}
                color="textSecondary"
                label="Remove the estimate"
                onPress={() => setIsConfirming(true)}
              />
            ) : null
          }
          onPress={canEdit ? openEstimate : undefined}
        />
      </RowGroup>
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Remove the estimate?"
        message="The PDF will show prices only."
        confirmLabel="Remove estimate"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => saveAction(saveProposal(deal, proposal, {estimate: null}))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
