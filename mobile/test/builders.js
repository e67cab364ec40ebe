import {randomUUID} from 'node:crypto';
import {DEAL_DEFAULTS, LEAD_DEFAULTS} from '@sunward/domain';

// A built record belongs to the default user unless `fields` says otherwise.
const DEFAULT_USER_ID = randomUUID();
const TEAM_ID = randomUUID();

function buildIdAndTimestamps() {
  const now = new Date().toISOString();
  return {id: randomUUID(), createdAt: now, updatedAt: now};
}

export function buildOrganization(fields) {
  return {
    name: 'Sunward Solar',
    region: 'AU',
    timeZone: 'Australia/Sydney',
    currency: 'AUD',
    ...fields,
  };
}

/** Returns the default user. Pass an `id` to build a colleague. */
export function buildUser(fields) {
  return {
    id: DEFAULT_USER_ID,
    teamId: TEAM_ID,
    name: 'Mia Chen',
    email: 'mia@example.com',
    role: 'rep',
    isAdmin: false,
    active: true,
    ...fields,
  };
}

export function buildLead(fields) {
  return {
    ...LEAD_DEFAULTS,
    ...buildIdAndTimestamps(),
    ownerId: DEFAULT_USER_ID,
    firstName: 'Tom',
    lastName: 'Whelan',
    phone: '+61491570156',
    deleted: false,
    ...fields,
  };
}

export function buildDeal({lead, ...fields}) {
  return {
    ...DEAL_DEFAULTS,
    ...buildIdAndTimestamps(),
    leadId: lead.id,
    ownerId: lead.ownerId,
    title: 'Home 6.6 kW',
    value: 590_000,
    currency: 'AUD',
    ...fields,
  };
}

export function buildActivity({lead, deal, ...fields}) {
  return {
    ...buildIdAndTimestamps(),
    parentType: deal ? 'deal' : 'lead',
    parentId: (deal ?? lead).id,
    byUserId: DEFAULT_USER_ID,
    type: 'note',
    text: 'Tin roof facing north.',
    at: new Date().toISOString(),
    ...fields,
  };
}
