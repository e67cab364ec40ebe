import {describe, expect, test} from 'vitest';
import {ALLOWED, CALLERS, OUTCOMES_BY_RULE} from '../../test/access/accessRules.js';
import {ADMINISTRATOR_REQUESTS} from '../../test/access/administratorRoutes.js';
import {
  ANY_MANAGER_REQUESTS,
  createTeamImport,
  TEAM_MANAGER_REQUESTS,
} from '../../test/access/managerRoutes.js';
import {MEMBER_REQUESTS, PUBLIC_REQUESTS} from '../../test/access/openRoutes.js';
import {OWNER_AND_MANAGER_REQUESTS, OWNER_ONLY_REQUESTS} from '../../test/access/recordRoutes.js';
import {REPORT_PATH} from '../../test/access/requestBuilders.js';
import {createResource} from '../../test/catalogFactories.js';
import {
  createActivity,
  createClient,
  createDeal,
  createLead,
  createNotification,
  useTestServer,
} from '../../test/index.js';
import * as routers from './index.js';

useTestServer();

/**
 * A request's key is its method and path as mounted, then an optional variant in parentheses. It
 * receives `{client, caller, owner, lead, deal}` and sends what an allowed caller would send.
 */
const REQUESTS_BY_RULE = {
  anyone: PUBLIC_REQUESTS,
  members: MEMBER_REQUESTS,
  ownerOnly: OWNER_ONLY_REQUESTS,
  ownerAndManager: OWNER_AND_MANAGER_REQUESTS,
  teamManager: TEAM_MANAGER_REQUESTS,
  anyManager: ANY_MANAGER_REQUESTS,
  administrator: ADMINISTRATOR_REQUESTS,
};

async function createFixture(createUsers) {
  const {owner, caller} = await createUsers();
  const lead = await createLead({owner});
  const deal = await createDeal({lead});
  return {client: createClient(caller), caller, owner, lead, deal};
}

/** Returns the result of `runCase` for each caller. They run at once, each in a team of its own. */
async function runForEachCaller(runCase) {
  const results = await Promise.all(
    Object.entries(CALLERS).map(async ([callerName, createUsers]) => [
      callerName,
      await runCase(await createFixture(createUsers)),
    ]),
  );
  return Object.fromEntries(results);
}

function listMatchingCallers(results) {
  return Object.keys(results).filter(callerName => results[callerName]);
}

/** Returns the callers whose response to `path` contains the text that `prepareText` returns. */
async function listReaders(path, prepareText) {
  const results = await runForEachCaller(async fixture => {
    const text = await prepareText(fixture);
    const {body} = await fixture.client.get(path);
    return (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)).includes(text);
  });
  return listMatchingCallers(results);
}

test('the table names exactly the mounted routes', () => {
  const mountedRoutes = Object.values(routers)
    .flatMap(router => router.stack.filter(layer => layer.route))
    .flatMap(({route}) =>
      Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`),
    );
  const listedRoutes = Object.values(REQUESTS_BY_RULE)
    .flatMap(Object.keys)
    .map(name => name.replace(/ \(.+\)$/, ''));

  expect([...new Set(listedRoutes)].sort()).toEqual(mountedRoutes.sort());
});

describe.each(Object.entries(REQUESTS_BY_RULE))('the rule %s', (rule, requests) => {
  test.each(Object.keys(requests))('applies to %s', async requestName => {
    const outcomes = await runForEachCaller(async fixture => {
      const {status} = await requests[requestName](fixture);
      return status < 300 ? ALLOWED : status;
    });

    expect(outcomes).toEqual(OUTCOMES_BY_RULE[rule]);
  });
});

test('POST /reassignments moves a lead only for the team’s manager', async () => {
  const hasMovedByCaller = await runForEachCaller(async fixture => {
    await ANY_MANAGER_REQUESTS['POST /reassignments'](fixture);
    const response = await createClient(fixture.owner).get(`/leads/${fixture.lead.id}`);
    return response.status === 404;
  });

  expect(listMatchingCallers(hasMovedByCaller)).toEqual(['manager']);
});

describe('the content of a list', () => {
  async function moveDeal({owner, deal: {id, updatedAt}}) {
    await createClient(owner).patch(`/deals/${id}`, {stage: 'proposal', updatedAt});
    return id;
  }

  test.each([
    ['/leads', ({lead}) => lead.id],
    ['/deals', ({deal}) => deal.id],
    ['/stage-changes', moveDeal],
    ['/activities', async ({lead}) => (await createActivity({lead})).id],
    ['/sync', ({lead}) => lead.id],
  ])('%s reaches only the owner and their manager', async (path, prepareText) => {
    expect(await listReaders(path, prepareText)).toEqual(['owningRep', 'owningPartner', 'manager']);
  });

  test.each(['/notifications', '/sync'])('%s holds only the caller’s notifications', async path => {
    const readers = await listReaders(
      path,
      async ({owner}) => (await createNotification({user: owner})).id,
    );

    expect(readers).toEqual(['owningRep', 'owningPartner']);
  });

  test.each([
    [`${REPORT_PATH}&scope=team`, ({owner}) => owner.id],
    ['/leads/export', async ({owner}) => (await createLead({owner, company: owner.id})).company],
    ['/deals/export', async ({lead}) => (await createDeal({lead, title: lead.id})).title],
    ['/lead-imports', createTeamImport],
  ])('%s reaches only the team’s manager', async (path, prepareText) => {
    expect(await listReaders(path, prepareText)).toEqual(['manager']);
  });

  test('/resources withholds a private resource from a visitor only', async () => {
    const resource = await createResource({public: false});

    const readers = await listReaders('/resources', () => resource.id);

    expect(readers).toEqual(Object.keys(CALLERS).filter(name => name !== 'visitor'));
  });
});
