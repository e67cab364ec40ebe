import {expect, test} from 'vitest';
import {createLead, createUser} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

test('a rep who restarts the app without signal still sees their leads', async () => {
  const rep = await createUser();
  await createLead({owner: rep, firstName: 'Ann', lastName: 'Park'});
  const app = await openApp({user: rep});

  await app.setOffline(true);
  await app.restart();
  await app.openTab('Leads');

  await expect(app.getByText('Ann Park')).toBeVisible();
});
