import {randomUUID} from 'node:crypto';
import {buildDeal, buildLead, buildUser} from '../../../test/builders';
import {startTestRuntime} from '../../../test/startTestRuntime';
import {discardEntry} from '../../sync/outboxRepairs';
import {selectOutboxEntries} from '../../sync/outboxSlice';
import {selectRecord} from '../../sync/recordSelectors';
import {createLead, updateLead} from '../leads/leadChanges';
import {reassignDeals, reassignLeads} from './reassignmentChanges';

const NEW_OWNER_ID = randomUUID();

async function startOfflineManager(records) {
  const user = buildUser({role: 'manager'});
  const {store} = await startTestRuntime({user, records, isOffline: true});
  const hasMoved = (type, {id}) =>
    selectRecord(store.getState(), type, id).ownerId === NEW_OWNER_ID;
  return {store, hasMoved};
}

test('queues several leads as one entry', async () => {
  const leads = [buildLead(), buildLead()];
  const {store} = await startOfflineManager({leads});

  await store.dispatch(reassignLeads(leads, {ownerId: NEW_OWNER_ID}));

  expect(selectOutboxEntries(store.getState())).toMatchObject([
    {leadIds: [leads[0].id, leads[1].id]},
  ]);
});

test('keeps reassigning the other leads when an unsent new lead is discarded', async () => {
  const lead = buildLead();
  const {store, hasMoved} = await startOfflineManager({leads: [lead]});
  const newLeadId = await store.dispatch(createLead({firstName: 'Bo', phone: '+61491570157'}));
  const [creationEntry] = selectOutboxEntries(store.getState());
  await store.dispatch(reassignLeads([{id: newLeadId}, lead], {ownerId: NEW_OWNER_ID}));

  await store.dispatch(discardEntry(creationEntry));

  expect(hasMoved('leads', lead)).toBe(true);
});

test('shows an open deal, but not a won one, moving with its lead offline', async () => {
  const lead = buildLead();
  const deals = [buildDeal({lead}), buildDeal({lead, stage: 'won'})];
  const {store, hasMoved} = await startOfflineManager({leads: [lead], deals});

  await store.dispatch(reassignLeads([lead], {ownerId: NEW_OWNER_ID}));

  expect(deals.map(deal => hasMoved('deals', deal))).toEqual([true, false]);
});

test('shows an open deal moving when the lead form changes the owner', async () => {
  const lead = buildLead();
  const deal = buildDeal({lead});
  const {store, hasMoved} = await startOfflineManager({leads: [lead], deals: [deal]});

  await store.dispatch(updateLead(lead, {ownerId: NEW_OWNER_ID}));

  expect(hasMoved('deals', deal)).toBe(true);
});

test.each([true, false])(
  'moves the lead of a deal if shouldMoveLeads is %s',
  async shouldMoveLeads => {
    const lead = buildLead();
    const deal = buildDeal({lead});
    const {store, hasMoved} = await startOfflineManager({leads: [lead], deals: [deal]});

    await store.dispatch(reassignDeals([deal], {ownerId: NEW_OWNER_ID, shouldMoveLeads}));

    expect(hasMoved('leads', lead)).toBe(shouldMoveLeads);
  },
);

test('leaves the deals of a lead that already belongs to the new owner', async () => {
  const lead = buildLead({ownerId: NEW_OWNER_ID});
  const deal = buildDeal({lead, ownerId: randomUUID()});
  const {store, hasMoved} = await startOfflineManager({leads: [lead], deals: [deal]});

  await store.dispatch(reassignLeads([lead], {ownerId: NEW_OWNER_ID}));

  expect(hasMoved('deals', deal)).toBe(false);
});
