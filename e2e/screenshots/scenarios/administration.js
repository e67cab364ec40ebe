import {fileURLToPath} from 'node:url';
import {deleteLead} from '../../../server/src/services/leadService.js';
import {createLead} from '../../../server/test/index.js';
import {chooseFile, openAdministration, openMoreRow} from '../../support/administrationActions.js';

const IMAGE_PATH = fileURLToPath(
  new URL('../../../dev/demo/cards/tom-whelan.jpg', import.meta.url),
);

async function openPerson(app, name) {
  await openAdministration(app, 'People');
  await app.press(new RegExp(name));
  await app.getByRole('button', {name: /(De|Re)activate account/}).waitFor();
}

async function openFirstProduct(app) {
  await openAdministration(app, 'Products');
  await app.getByRole('button', {name: / · /}).first().click();
  await app.waitForText('Price before tax');
}

const SCENARIO_STEPS = {
  administration: app => openMoreRow(app, 'Administration'),
  async people(app) {
    await openAdministration(app, 'People');
    await app.waitForText('Mia Chen');
  },
  async 'people-loading'(app) {
    app.proxy.addRule({fault: 'holdReply', method: 'GET', path: '/admin/users'});
    await openAdministration(app, 'People');
  },
  async 'people-offline'(app) {
    await app.setOffline(true);
    await openAdministration(app, 'People');
    await app.waitForText('No connection');
  },
  async 'people-no-matches'(app) {
    await openAdministration(app, 'People');
    await app.fill('Name, email or team', 'Zed');
    await app.waitForText('No matches');
  },
  person: app => openPerson(app, 'Mia Chen'),
  'person-inactive': app => openPerson(app, 'Oliver Grant'),
  async 'person-password-code'(app) {
    await openPerson(app, 'Noah Williams');
    await app.press(/Issue a password code/);
    await app.waitForText('Send the code');
  },
  async 'person-handover'(app) {
    await openPerson(app, 'Mia Chen');
    await app.press(/Deactivate account/);
    await app.getByRole('radio', {name: /Arjun Mehta/}).click();
  },
  async 'person-new'(app) {
    await openAdministration(app, 'People');
    await app.press('Add person');
    await app.waitForText('Work email');
  },
  async 'person-team-change'(app) {
    await openPerson(app, 'Mia Chen');
    await app.press('Edit');
    await app.fill('Team', 'Central Coast');
    await app.waitForText('Hand over to');
  },
  async organization(app) {
    await openAdministration(app, 'Organisation');
    await app.waitForText('Time zone');
  },
  async 'organization-currency-change'(app) {
    await openAdministration(app, 'Organisation');
    await app.page.getByText('Australian Dollar (AUD)').click();
    await app.page.getByText('Argentine Peso (ARS)').click();
    await app.waitForText('Prices are not converted');
  },
  async 'products-administration'(app) {
    await openAdministration(app, 'Products');
    await app.waitForText(/^\d+ products$/);
  },
  'product-form': openFirstProduct,
  async 'product-form-specs'(app) {
    await openFirstProduct(app);
    await app.getByRole('button', {name: 'Link a video'}).scrollIntoViewIfNeeded();
  },
  async 'product-form-uploading'(app) {
    await openAdministration(app, 'Products');
    await app.press('Add product');
    app.proxy.addRule({fault: 'holdReply', method: 'POST', path: '/admin/uploads/image'});
    await chooseFile(app, 'Add image', IMAGE_PATH);
    await app.getByRole('button', {name: 'Add spec'}).scrollIntoViewIfNeeded();
  },
  async 'resources-administration'(app) {
    await openAdministration(app, 'Resources');
    await app.waitForText(/^\d+ resources$/);
  },
  async 'resource-form-wrong-file'(app) {
    await openAdministration(app, 'Resources');
    await app.press('Add resource');
    await chooseFile(app, 'Upload a file', IMAGE_PATH);
    await app.waitForText('Use a file in PDF format');
  },
  async 'recently-deleted'(app, {users}) {
    for (const lead of [
      {firstName: 'Hana', lastName: 'Sato', company: 'Sato Nursery'},
      {firstName: 'Ben', lastName: 'Carter'},
      {firstName: 'Lucia', lastName: 'Romano', company: 'Romano Smallgoods'},
    ]) {
      const {id} = await createLead({owner: users.rep, ...lead});
      await deleteLead({user: users.manager}, id);
    }
    await openMoreRow(app, 'Recently deleted');
    await app.waitForText('Hana Sato');
  },
  async 'recently-deleted-empty'(app) {
    await openMoreRow(app, 'Recently deleted');
    await app.waitForText('No deleted leads');
  },
};

export const scenarios = [
  ...Object.entries(SCENARIO_STEPS).map(([name, run]) => ({name, login: 'manager', run})),
  {
    name: 'set-password',
    async run(app) {
      await app.press('Sign in');
      await app.press('Set or reset your password');
      await app.waitForText('New password');
    },
  },
];
