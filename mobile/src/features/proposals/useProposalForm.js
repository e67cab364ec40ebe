import {getDefaultExpiryDate, parseMoney, proposalFormSchema} from '@sunward/domain';
import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {showToast} from '../../design-system';
import {selectSolarSettings} from '../estimate/solarSettings';
import {useLiveRecordForm} from '../forms/useLiveRecordForm';
import {useRegionalSettings} from '../organization/useRegionalSettings';
import {saveProposal} from './proposalChanges';

/**
 * Returns the form of a deal's `proposal`, with `typedProposal` added, in which an unreadable
 * amount counts as 0. Amounts are in the deal's currency.
 */
export function useProposalForm(deal, proposal) {
  const {formatMoneyInput, validationContext} = useRegionalSettings();
  const settings = useSelector(selectSolarSettings);
  const {currency} = deal;
  const formatAdjustment = amount => (amount > 0 ? formatMoneyInput(amount, currency) : '');
  const parseAdjustment = text => parseMoney(text, {...validationContext, currency}) ?? 0;

  const form = useLiveRecordForm({
    record: proposal,
    draftName: `proposal ${deal.id}`,
    schema: proposalFormSchema,
    context: {currency},
    toFormValues: ({lines, discount, rebate, taxPercent, expiresOn}) => ({
      lines,
      discount: formatAdjustment(discount),
      rebate: formatAdjustment(rebate),
      taxPercent: taxPercent ?? settings?.taxPercent ?? 0,
      expiresOn: expiresOn ?? getDefaultExpiryDate(new Date()),
    }),
    saveRecord: (baseProposal, fields) => saveProposal(deal, baseProposal, fields),
    onSaved: () => showToast({message: 'Proposal saved', tone: 'success'}),
  });
  const values = useWatch({control: form.control});

  const typedProposal = {
    ...proposal,
    ...values,
    discount: parseAdjustment(values.discount),
    rebate: parseAdjustment(values.rebate),
  };
  return {...form, typedProposal};
}
