import {useSelector} from 'react-redux';
import {selectDeal} from '../../deals/dealSelectors';
import {selectLead} from '../../leads/leadSelectors';
import {selectPendingCall} from '../pendingCall';
import {CallOutcomeSheet} from './CallOutcomeSheet';

/** Offers the outcome sheet when the user returns from a call that they started in the app. */
export function CallOutcomePrompt() {
  const call = useSelector(selectPendingCall);
  const lead = useSelector(state => selectLead(state, call?.leadId));
  const deal = useSelector(state => selectDeal(state, call?.dealId));
  if (!call?.hasReturned || !lead) return null;
  return <CallOutcomeSheet key={call.startedAt} call={call} lead={lead} deal={deal} />;
}
