import sharp from 'sharp';
import {expect, test} from 'vitest';
import {selectUserName} from '../../mobile/src/features/team/teamSelectors.js';
import {selectRecords} from '../../mobile/src/sync/recordSelectors.js';
import {chooseFile, openAdministration, openMoreRow} from '../support/administrationActions.js';
import {fillQuoteForm, openQuoteForm} from '../support/enquiryActions.js';
import {openApp, useAppHarness} from '../support/harness.js';
import {chooseImportFile, openImportExport} from '../support/importActions.js';
import {
  createEmptyInstallation,
  runAdminCommand,
  startProductionServer,
} from '../support/startProductionServer.js';

useAppHarness();

const TEST_TIMEOUT_MS = 300_000;
const OWNER = {email: 'ada@example.com', password: 'the-owner-password'};
const REP = {email: 'sam@example.com', password: 'the-rep-password'};

async function setUpServer() {
  const environment = await createEmptyInstallation();
  await runAdminCommand(environment, 'migrate');
  await runAdminCommand(
    environment,
    'configure-organization --name Acme --region AU --time-zone Australia/Sydney --currency AUD',
  );
  await runAdminCommand(
    environment,
    `create-user --email ${OWNER.email} --name Ada --role manager --team Sales --admin --password-stdin`,
    OWNER.password,
  );
  return startProductionServer(environment);
}

async function returnToTabs(app, screenCount) {
  for (let index = 0; index < screenCount; index += 1) await app.press('Back');
}

/** Resolves with the rep's password code. */
async function addRep(owner) {
  await openAdministration(owner, 'People');
  await owner.press('Add person');
  await owner.fill('Full name', 'Sam Ito');
  await owner.fill('Work email', REP.email);
  await owner.press('Save person');
  await owner.press(/Issue a password code/);
  const code = await owner.getByTestId('password-code').textContent();
  await owner.press('Done');
  await returnToTabs(owner, 3);
  return code;
}

async function publishProduct(owner) {
  const image = sharp({create: {width: 80, height: 60, channels: 3, background: 'navy'}});
  const buffer = await image.png().toBuffer();
  await openAdministration(owner, 'Products');
  await owner.press('Add product');
  await owner.fill('Name', 'Halo 440');
  await owner.fill('Category', 'Panels');
  await chooseFile(owner, 'Add image', {name: 'halo.png', mimeType: 'image/png', buffer});
  await owner.waitForText('Cover');
  await owner.press('Add spec');
  await owner.fill('Spec 1 name', 'Power');
  await owner.fill('Spec 1 value', '440 W');
  await owner.press('Publish product');
  await owner.waitForText('1 product');
  await returnToTabs(owner, 2);
}

async function requestQuote(visitor) {
  await openQuoteForm(visitor, 'Halo 440');
  await fillQuoteForm(visitor);
  await visitor.press('Send quote request');
  await visitor.waitForText(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/);
}

async function setPassword(rep, code) {
  await rep.press('Sign in');
  await rep.press('Set or reset your password');
  await rep.fill('Email', REP.email);
  await rep.fill('Code', code);
  await rep.fill('New password', REP.password);
  await rep.press('Save and sign in');
}

async function assignEnquiry(owner) {
  await openMoreRow(owner, 'Enquiries');
  await owner.getByText('Ann Park').click();
  await owner.press('Convert to lead');
  await owner.press(/Sam Ito/);
  await owner.waitForText('Assigned to Sam Ito');
  await returnToTabs(owner, 2);
}

async function importLeads(owner) {
  await openImportExport(owner);
  await owner.press('Import leads');
  await chooseImportFile(owner, 'Name,Phone\nBo Tran,0491 570 157\nAnn Park,0491 570 156\n');
  await owner.press('Continue');
  await owner.press(/^Owner/);
  await owner.getByRole('radio', {name: /Sam Ito/}).click();
  await owner.getByRole('button', {name: 'Owner, Sam Ito'}).waitFor();
  await owner.press('Import 2 rows');
  await owner.waitForText('1 lead created');
  await returnToTabs(owner, 2);
}

async function handOverRep(owner) {
  await openAdministration(owner, 'People');
  await owner.press(/Sam Ito/);
  await owner.press(/Deactivate account/);
  await owner.getByRole('radio', {name: /Ada/}).click();
  await owner.press('Deactivate and hand over');
  await owner.waitForText('Reactivate account');
  await returnToTabs(owner, 3);
}

async function listLeadOwnerNames(app) {
  const state = await app.getState();
  return selectRecords(state, 'leads').map(lead => selectUserName(state, lead.ownerId));
}

test(
  'a company goes from an empty database to handing over a rep’s leads',
  {timeout: TEST_TIMEOUT_MS},
  async () => {
    const serverUrl = await setUpServer();
    const owner = await openApp({serverUrl});
    await owner.signIn(OWNER);
    const code = await addRep(owner);
    await publishProduct(owner);

    const secondDevice = await openApp({serverUrl});
    await requestQuote(secondDevice);
    await assignEnquiry(owner);
    await importLeads(owner);

    await secondDevice.restart();
    await setPassword(secondDevice, code);
    await secondDevice.openTab('Leads');
    await expect(secondDevice.getByText('Ann Park')).toBeVisible();
    await expect(secondDevice.getByText('Bo Tran')).toBeVisible();

    await handOverRep(owner);
    await expect.poll(() => listLeadOwnerNames(owner)).toEqual(['Ada', 'Ada']);
    await secondDevice.setActive(true);
    await expect(secondDevice.getByText(/^Account inactive/)).toBeVisible();
  },
);
