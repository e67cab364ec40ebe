import {getLeadName} from '@sunward/domain';
import {createNotifications, groupByRecipient} from './createNotifications.js';

function buildLeadContent(leads, actor) {
  const attribution = `Assigned to you by ${actor.name}`;
  if (leads.length > 1) {
    const title = `${leads.length.toLocaleString('en')} new leads`;
    return {recordType: 'lead', recordId: null, title, body: attribution};
  }
  const [lead] = leads;
  return {
    recordType: 'lead',
    recordId: lead.id,
    title: `New lead: ${getLeadName(lead)}`,
    body: [lead.company, attribution].filter(Boolean).join(' · '),
    phone: lead.phone,
  };
}

/**
 * Alerts the owners of `leads`, which `actor` created or reassigned: one alert per owner, a summary
 * for several leads. The open deals that follow a lead need no alert of their own.
 */
export function notifyLeadsAssigned(write, {leads, actor}) {
  return createNotifications(write, {
    kind: 'new_lead',
    itemsByUserId: groupByRecipient(leads, lead => [lead.ownerId], actor),
    buildContent: ownLeads => buildLeadContent(ownLeads, actor),
  });
}
