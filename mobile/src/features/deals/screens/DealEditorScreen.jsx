import {useState} from 'react';
import {useStore} from 'react-redux';
import {selectLead} from '../../leads/leadSelectors';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {EditDealForm} from '../components/EditDealForm';
import {NewDealForm} from '../components/NewDealForm';
import {selectDeal} from '../dealSelectors';

/** Edits the deal `params.dealId`, or converts the lead `params.leadId`. */
export function DealEditorScreen({navigation, route: {params}}) {
  const store = useStore();
  // The form edits the deal as it was on opening, so that a later change is detected, not hidden.
  const [baseDeal] = useState(() => selectDeal(store.getState(), params.dealId));
  const [lead] = useState(() => selectLead(store.getState(), params.leadId));

  if (baseDeal) return <EditDealForm baseDeal={baseDeal} />;
  if (lead) return <NewDealForm lead={lead} />;
  return <RecordNotAvailable onBack={navigation.goBack} />;
}
