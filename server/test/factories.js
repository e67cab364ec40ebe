import {randomUUID} from 'node:crypto';
import {buildDealPatch, DEAL_DEFAULTS} from '@sunward/domain';
import bcrypt from 'bcrypt';
import {Product} from '../src/models/index.js';
import {insertLeads} from '../src/services/leadService.js';
import {insertRecords} from '../src/services/sync/recordWrites.js';
import {runTeamWrite} from '../src/services/sync/teamWrite.js';
import {findOrCreateTeamId, insertUser} from '../src/services/userService.js';

export const TEST_PASSWORD = 'test-password-1';
const MIN_BCRYPT_COST = 4;
const passwordHash = bcrypt.hashSync(TEST_PASSWORD, MIN_BCRYPT_COST);

async function createRecord(teamId, type, values) {
  const [record] = await runTeamWrite(teamId, write => insertRecords(write, type, [values]));
  return record;
}

/** Creates a rep, in a new team unless `teamId` is given. */
export async function createUser({teamId, ...values} = {}) {
  const id = randomUUID();
  const defaults = {id, email: `${id}@example.com`, name: 'Riley Chen', role: 'rep', passwordHash};
  return runTeamWrite(teamId ?? (await findOrCreateTeamId(`Team ${id}`)), write =>
    insertUser(write, {...defaults, ...values}),
  );
}

/** Creates a team and returns its `{manager, rep, otherRep}`. */
export async function createTeam() {
  const manager = await createUser({role: 'manager', name: 'Morgan Lee'});
  const {teamId} = manager;
  const rep = await createUser({teamId});
  return {manager, rep, otherRep: await createUser({teamId, name: 'Omar Haddad'})};
}

/** Creates `count` leads in one write, so that they share a change version. */
export function createLeads({owner, count, ...values}) {
  const lead = {firstName: 'Ann', lastName: 'Park', phone: '+61491570156', ownerId: owner.id};
  const leads = Array.from({length: count}, () => ({...lead, ...values}));
  return runTeamWrite(owner.teamId, write => insertLeads(write, leads));
}

export async function createLead({owner, ...values}) {
  const [lead] = await createLeads({owner, count: 1, ...values});
  return lead;
}

/** Creates a deal on `lead`, or on a new lead of `owner`. Its owner defaults to the lead's. */
export async function createDeal({owner, lead, ...values}) {
  const {id: leadId, teamId, ownerId} = lead ?? (await createLead({owner}));
  return createRecord(teamId, 'deals', {
    ...DEAL_DEFAULTS,
    leadId,
    ownerId: owner?.id ?? ownerId,
    title: '6.6 kW rooftop system',
    value: 899000,
    currency: 'AUD',
    ...buildDealPatch(DEAL_DEFAULTS, {lostReason: 'Price', ...values}, new Date().toISOString()),
  });
}

/** Creates an activity on `deal` or on `lead`. */
export function createActivity({lead, deal, ...values}) {
  const {id: parentId, teamId, ownerId} = deal ?? lead;
  return createRecord(teamId, 'activities', {
    parentType: deal ? 'deal' : 'lead',
    parentId,
    ownerId,
    byUserId: ownerId,
    type: 'call',
    text: 'Left a message',
    at: new Date().toISOString(),
    ...values,
  });
}

export function createNotification({user, ...values}) {
  return createRecord(user.teamId, 'notifications', {
    userId: user.id,
    kind: 'new_lead',
    recordType: 'lead',
    title: 'New leads',
    body: '3 leads were assigned to you',
    at: new Date().toISOString(),
    ...values,
  });
}

export async function createProduct(values = {}) {
  const product = await Product.create({name: 'Aurora 440 W', category: 'Panels', ...values});
  return product.get({plain: true});
}
