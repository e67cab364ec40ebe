import {getLeadName} from '@sunward/domain';
import {ROUTES} from '../../navigation/routeNames';
import {formatCount} from '../../utils/formatText';

/** Returns the name of what `entry` changes, or null when it concerns no lead. */
export function getEntrySubject({operation, fields, baseRecord, lead, leadIds, context}) {
  if (fields.dealIds?.length > 1) return formatCount(fields.dealIds.length, 'deal');
  if (leadIds.length > 1) return formatCount(leadIds.length, 'lead');
  if (operation === 'createLead') return getLeadName({firstName: '', lastName: '', ...fields});
  return fields.title ?? baseRecord?.title ?? context.dealTitle ?? (lead && getLeadName(lead));
}

/** For each operation that a form can correct, the navigation arguments that open the form. */
export const EDIT_ROUTES = {
  createLead: ({recordId}) => [ROUTES.leadForm, {leadId: recordId}],
  updateLead: ({recordId}) => [ROUTES.leadForm, {leadId: recordId}],
  convertLead: ({recordId}) => [ROUTES.dealForm, {dealId: recordId}],
  updateDeal: ({recordId}) => [ROUTES.dealForm, {dealId: recordId}],
  saveSiteSurvey: ({recordId}) => [ROUTES.siteSurvey, {dealId: recordId}],
  saveProposal: ({recordId}) => [ROUTES.proposal, {dealId: recordId}],
};
