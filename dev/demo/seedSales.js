import {insertLeads} from '../../server/src/services/leadService.js';
import {getOrganization} from '../../server/src/services/organizationService.js';
import {insertRecords} from '../../server/src/services/sync/recordWrites.js';
import {runTeamWrite} from '../../server/src/services/sync/teamWrite.js';
import {buildFeaturedLeads} from './sales/buildFeaturedLeads.js';
import {buildLeadRows} from './sales/buildLeadRows.js';
import {createRandom} from './sales/createRandom.js';
import {createTimeline} from './sales/createTimeline.js';
import {generateLeads} from './sales/generateLeads.js';

const RANDOM_SEED = 2535;
const LEAD_COUNT_BY_OWNER = {rep: 64, secondRep: 52, thirdRep: 40, partner: 22, manager: 8};

/** Returns `{owner, lead}` for the rep's featured leads and for everyone's generated ones. */
function listOwnedLeads(users, timeline) {
  const random = createRandom(RANDOM_SEED);
  const ownedLeads = buildFeaturedLeads(timeline).map(lead => ({owner: users.rep, lead}));

  for (const [userKey, leadCount] of Object.entries(LEAD_COUNT_BY_OWNER)) {
    const leads = generateLeads({
      leadCount,
      firstSerialNumber: ownedLeads.length,
      random,
      timeline,
    });
    if (userKey !== 'rep') {
      // Like the rep with the featured leads, each owner has one follow-up overdue and one due.
      leads[0].nextFollowUpAt = timeline.getTime(-1, random.getInteger(9, 16));
      leads[1].nextFollowUpAt = timeline.getLaterToday(random.getInteger(2, 8) / 10);
    }
    ownedLeads.push(...leads.map(lead => ({owner: users[userKey], lead})));
  }
  return ownedLeads;
}

/** Inserts the team's leads, deals, stage history and activities for this quarter and the last. */
export async function seedSales({users, now}) {
  const {currency} = await getOrganization();
  const rowsOfLeads = listOwnedLeads(users, createTimeline(now)).map(({owner, lead}) =>
    buildLeadRows(lead, {ownerId: owner.id, currency}),
  );
  // The services take times as ISO strings, as they arrive in a JSON request.
  const listRows = type => JSON.parse(JSON.stringify(rowsOfLeads.flatMap(rows => rows[type])));

  await runTeamWrite(users.rep.teamId, async write => {
    await insertLeads(write, listRows('leads'));
    for (const type of ['deals', 'stageChanges', 'activities']) {
      await insertRecords(write, type, listRows(type));
    }
  });
}
