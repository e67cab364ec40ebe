import {describe, expect, test} from 'vitest';
import {
  createClient,
  createDeal,
  createLead,
  createLeads,
  createTeam,
  createUser,
  useTestServer,
} from '../../test/index.js';
import {updateUser} from '../services/userService.js';

useTestServer();

// Calendar months in Sydney.
const JANUARY = {from: '2024-12-31T13:00:00.000Z', to: '2025-01-31T13:00:00.000Z'};
const FEBRUARY = {from: '2025-01-31T13:00:00.000Z', to: '2025-02-28T13:00:00.000Z'};
const IN_JANUARY = '2025-01-15T00:00:00.000Z';
const IN_FEBRUARY = '2025-02-15T00:00:00.000Z';

function requestReport(user, query = FEBRUARY) {
  return createClient(user).get(`/reports?${new URLSearchParams(query)}`);
}

async function getReport(user, query) {
  const response = await requestReport(user, query);
  return response.body;
}

function createClosedDeal(owner, stage, values) {
  return createDeal({owner, stage, closedAt: IN_FEBRUARY, ...values});
}

describe('leads', () => {
  test('the conversion rate is 25 when 1 of 4 leads is converted', async () => {
    const owner = await createUser();
    await createLeads({owner, count: 3, createdAt: IN_FEBRUARY});
    await createLead({owner, status: 'converted', createdAt: IN_FEBRUARY});

    expect(await getReport(owner)).toMatchObject({
      leadCount: 4,
      convertedCount: 1,
      conversionRate: 25,
    });
  });

  test('the conversion rate is null without leads', async () => {
    expect(await getReport(await createUser())).toMatchObject({leadCount: 0, conversionRate: null});
  });

  test('are counted by source and by status', async () => {
    const owner = await createUser();
    await createLeads({owner, count: 2, source: 'quote', createdAt: IN_FEBRUARY});
    await createLead({owner, source: 'card_scan', status: 'qualified', createdAt: IN_FEBRUARY});

    expect(await getReport(owner)).toMatchObject({
      leadsBySource: {manual: 0, card_scan: 1, enquiry: 0, quote: 2, import: 0},
      leadsByStatus: {new: 2, contacted: 0, qualified: 1, unqualified: 0, converted: 0},
    });
  });

  test('count at from and not at to', async () => {
    const owner = await createUser();
    await createLead({owner, createdAt: FEBRUARY.from});
    await createLeads({owner, count: 2, createdAt: FEBRUARY.to});

    expect(await getReport(owner)).toMatchObject({leadCount: 1});
  });

  test('a deleted lead and its deals are left out', async () => {
    const owner = await createUser();
    const lead = await createLead({owner, createdAt: IN_FEBRUARY});
    await createDeal({lead});
    await createClosedDeal(owner, 'lost', {lead});
    await createClient(owner).delete(`/leads/${lead.id}`);

    expect(await getReport(owner)).toMatchObject({
      leadCount: 0,
      openValue: 0,
      lostCount: 0,
      lostReasons: [],
    });
  });
});

describe('deals', () => {
  test('a deal created in December, won on 1 February in Sydney and edited later counts in February only', async () => {
    const owner = await createUser();
    const client = createClient(owner);
    const lead = await createLead({owner, createdAt: '2024-12-10T00:00:00.000Z'});
    const {body: conversion} = await client.post(`/leads/${lead.id}/convert`, {
      title: 'Battery',
      value: 100,
      createdAt: lead.createdAt,
    });
    const {id, updatedAt} = conversion.record;
    const changedAt = '2025-01-31T21:30:00Z';
    const {body: win} = await client.patch(`/deals/${id}`, {stage: 'won', changedAt, updatedAt});
    await client.patch(`/deals/${id}`, {value: 200, updatedAt: win.record.updatedAt});
    const laterMonths = {from: FEBRUARY.to, to: '2999-01-01T00:00:00Z'};

    const reports = await Promise.all(
      [JANUARY, FEBRUARY, laterMonths].map(range => getReport(owner, range)),
    );

    expect(reports.map(report => report.wonValue)).toEqual([0, 200, 0]);
  });

  test('won and lost deals are counted and summed apart', async () => {
    const owner = await createUser();
    await createClosedDeal(owner, 'won', {value: 820030});
    await createClosedDeal(owner, 'won', {value: 899050});
    await createClosedDeal(owner, 'lost', {value: 5000});

    expect(await getReport(owner)).toMatchObject({
      wonCount: 2,
      wonValue: 1719080,
      lostCount: 1,
      lostValue: 5000,
    });
  });

  test('the pipeline holds every open deal, whatever the period', async () => {
    const owner = await createUser();
    await createDeal({owner, stage: 'proposal', value: 100});
    await createDeal({owner, stage: 'proposal', value: 250});
    await createClosedDeal(owner, 'won');

    const report = await getReport(owner);

    expect(report.pipelineByStage).toEqual({
      prospect: {count: 0, value: 0},
      site_survey: {count: 0, value: 0},
      proposal: {count: 2, value: 350},
      negotiation: {count: 0, value: 0},
    });
  });

  test('amounts in another currency are listed apart and never added', async () => {
    const owner = await createUser();
    await createClosedDeal(owner, 'won', {value: 100});
    await createClosedDeal(owner, 'won', {value: 7000, currency: 'JPY'});
    await createDeal({owner, value: 500, currency: 'JPY'});

    expect(await getReport(owner)).toMatchObject({
      currency: 'AUD',
      wonCount: 2,
      wonValue: 100,
      openValue: 0,
      otherCurrencies: [{currency: 'JPY', wonValue: 7000, lostValue: 0, openValue: 500}],
    });
  });

  test('lost reasons are grouped in any letter case, most common first', async () => {
    const owner = await createUser();
    for (const lostReason of ['Moved house', 'Price', 'price']) {
      await createClosedDeal(owner, 'lost', {lostReason});
    }

    const report = await getReport(owner);

    expect(report.lostReasons).toEqual([
      {reason: 'Price', count: 2},
      {reason: 'Moved house', count: 1},
    ]);
  });
});

test('previous holds the totals of the range to compare with', async () => {
  const owner = await createUser();
  await createLeads({owner, count: 2, createdAt: IN_JANUARY});
  await createClosedDeal(owner, 'won', {value: 300, closedAt: IN_JANUARY});

  const report = await getReport(owner, {
    ...FEBRUARY,
    previousFrom: JANUARY.from,
    previousTo: JANUARY.to,
  });

  expect(report.previous).toMatchObject({...JANUARY, leadCount: 2, wonCount: 1, wonValue: 300});
});

describe('scope', () => {
  test.each([
    ['me', 1],
    ['team', 3],
  ])('a manager’s %s report counts %i leads', async (scope, expectedCount) => {
    const {manager, rep} = await createTeam();
    await createLead({owner: manager, createdAt: IN_FEBRUARY});
    await createLeads({owner: rep, count: 2, createdAt: IN_FEBRUARY});
    await createLeads({owner: await createUser(), count: 4, createdAt: IN_FEBRUARY});

    const report = await getReport(manager, {...FEBRUARY, scope});

    expect(report.leadCount).toBe(expectedCount);
  });

  test.each(['rep', 'partner'])('a %s is refused the team report', async role => {
    const response = await requestReport(await createUser({role}), {...FEBRUARY, scope: 'team'});

    expect(response.status).toBe(403);
  });

  test('the team report lists each active member, highest won value first', async () => {
    const {manager, rep, otherRep} = await createTeam();
    await createLead({owner: rep, createdAt: IN_FEBRUARY});
    await createClosedDeal(otherRep, 'won', {value: 900});

    const report = await getReport(manager, {...FEBRUARY, scope: 'team'});

    expect(report.members).toMatchObject([
      {name: 'Omar Haddad', leadCount: 0, wonCount: 1, wonValue: 900},
      {name: 'Riley Chen', leadCount: 1, conversionRate: 0, wonValue: 0},
      {name: 'Morgan Lee', leadCount: 0, conversionRate: null, wonValue: 0},
    ]);
  });

  test('an inactive member is listed only while they have figures', async () => {
    const {manager, rep, otherRep} = await createTeam();
    await createLead({owner: rep, createdAt: IN_FEBRUARY});
    await updateUser(rep.id, {active: false});
    await updateUser(otherRep.id, {active: false});

    const report = await getReport(manager, {...FEBRUARY, scope: 'team'});

    expect(report.members.map(member => member.name)).toEqual(['Riley Chen', 'Morgan Lee']);
  });
});

test.each([
  [{to: FEBRUARY.to}, {from: 'Add the start of the period'}],
  [{...FEBRUARY, from: '2025-02-01'}, {from: 'Enter a time like 2027-03-15T09:30:00Z'}],
  [{from: FEBRUARY.to, to: FEBRUARY.from}, {to: 'Use a time after from'}],
  [{...FEBRUARY, previousFrom: JANUARY.from}, {previousTo: 'Send previousTo with previousFrom'}],
  [{...FEBRUARY, scope: 'all'}, {scope: 'Choose one of: me, team'}],
])('the query %j is refused with %j', async (query, expectedErrors) => {
  const response = await requestReport(await createUser(), query);

  expect(response.body.error.fieldErrors).toEqual(expectedErrors);
});
