import {subMinutes} from 'date-fns';
import {notifyDealsChanged, notifyLeadsAssigned} from '../../server/src/services/alerts/index.js';
import {findRecords} from '../../server/src/services/sync/recordReads.js';
import {updateRecords} from '../../server/src/services/sync/recordWrites.js';
import {runTeamWrite} from '../../server/src/services/sync/teamWrite.js';

const MINUTES_PER_DAY = 24 * 60;

/** Returns `{ageMinutes, notify}` for each alert, so that the services write its wording. */
async function listDemoAlerts(write, {rep, secondRep, manager}) {
  const findOwned = (type, owner, where) => findRecords(type, {ownerId: owner.id, ...where}, write);
  const findLead = (firstName, lastName) => findOwned('leads', rep, {firstName, lastName});
  const assignLeads = leads => () => notifyLeadsAssigned(write, {leads, actor: manager});
  const changeDeal =
    ([deal], previousFields, actor) =>
    () =>
      notifyDealsChanged(write, {
        deals: [deal],
        previousDeals: [{...deal, ...previousFields}],
        actor,
      });
  const findDeals = (owner, stage) => findOwned('deals', owner, {stage});

  return [
    {ageMinutes: 12, notify: assignLeads(await findLead('Sam', 'Okafor'))},
    {
      ageMinutes: 48,
      notify: changeDeal(await findDeals(rep, 'proposal'), {stage: 'site_survey'}, manager),
    },
    {
      ageMinutes: 95,
      notify: changeDeal(await findDeals(rep, 'won'), {stage: 'negotiation'}, manager),
    },
    {
      ageMinutes: 130,
      notify: changeDeal(await findDeals(secondRep, 'won'), {stage: 'negotiation'}, secondRep),
    },
    {ageMinutes: 1220, notify: assignLeads(await findOwned('leads', rep, {status: 'new'}))},
    {
      ageMinutes: 1500,
      notify: changeDeal(await findDeals(rep, 'negotiation'), {value: 0}, manager),
    },
    {
      ageMinutes: 1560,
      notify: changeDeal(await findDeals(secondRep, 'lost'), {stage: 'proposal'}, secondRep),
    },
    {ageMinutes: 4 * MINUTES_PER_DAY, notify: assignLeads(await findLead('Tom', 'Whelan'))},
  ];
}

/** Gives the rep and the manager a few days of notifications. The latest are unread. */
export function seedNotifications({users, now}) {
  return runTeamWrite(users.rep.teamId, async write => {
    for (const {ageMinutes, notify} of await listDemoAlerts(write, users)) {
      const id = (await notify()).map(notification => notification.id);
      const at = subMinutes(now, ageMinutes).toISOString();
      await updateRecords(
        write,
        'notifications',
        {id},
        {at, read: ageMinutes > MINUTES_PER_DAY / 2},
      );
    }
  });
}
