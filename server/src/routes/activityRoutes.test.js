import {expect, test} from 'vitest';
import {
  createActivity,
  createClient,
  createLead,
  createTeam,
  createUser,
  useTestServer,
} from '../../test/index.js';

useTestServer();

test("shows a manager's note to the owner of the lead", async () => {
  const {manager, rep} = await createTeam();
  const lead = await createLead({owner: rep});
  const note = {parentType: 'lead', parentId: lead.id, type: 'note', text: 'Call today'};

  await createClient(manager).post('/activities', note);

  const {body} = await createClient(rep).get('/activities');
  expect(body.items).toMatchObject([{...note, byUserId: manager.id}]);
});

test('lists the activities of one parent, latest first', async () => {
  const owner = await createUser();
  const lead = await createLead({owner});
  await createActivity({lead, text: 'Later', at: '2026-02-01T00:00:00Z'});
  await createActivity({lead, text: 'Earlier', at: '2026-01-01T00:00:00Z'});
  await createActivity({lead: await createLead({owner})});

  const {body} = await createClient(owner).get(`/activities?parentType=lead&parentId=${lead.id}`);

  expect(body.items.map(activity => activity.text)).toEqual(['Later', 'Earlier']);
});

test('returns the existing activity for a repeated id', async () => {
  const owner = await createUser();
  const activity = await createActivity({lead: await createLead({owner})});

  const {body} = await createClient(owner).post('/activities', activity);

  expect(body.record).toEqual(activity);
});
