import {useNavigation} from '@react-navigation/native';
import {getDefaultCloseDate, getLeadName, newDealSchema} from '@sunward/domain';
import {useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {Banner} from '../../../design-system';
import {HandshakeIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {formatSystemSize} from '../../../utils/formatText';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {convertLead} from '../dealChanges';
import {selectSuggestedValue, suggestTitle} from '../dealSuggestions';
import {DealForm} from './DealForm';

export function NewDealForm({lead}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const {currency, formatMoneyInput} = useRegionalSettings();
  const [suggestedValue] = useState(() => selectSuggestedValue(store.getState(), lead));
  const isConverted = lead.status === 'converted';
  const form = useValidatedForm({
    schema: newDealSchema,
    defaultValues: {
      title: suggestTitle(lead),
      value: formatMoneyInput(suggestedValue),
      expectedCloseAt: getDefaultCloseDate(new Date()),
    },
    onSubmit: fields => dispatch(convertLead(lead, fields)),
    onSaved: dealId => navigation.replace(ROUTES.dealDetail, {dealId}),
  });

  return (
    <DealForm
      form={form}
      draftName={`new deal ${lead.id}`}
      title={isConverted ? 'New deal' : 'Convert to deal'}
      subtitle={getLeadName(lead)}
      currency={currency}
      valueHint={
        suggestedValue === null
          ? undefined
          : `Suggested from your price for ${formatSystemSize(lead.systemSizeKw)}.`
      }
      submitLabel="Create deal">
      <Banner
        tone="primary"
        icon={HandshakeIcon}
        title="The deal starts at Prospect"
        message={isConverted ? undefined : 'The lead is marked as converted.'}
      />
    </DealForm>
  );
}
