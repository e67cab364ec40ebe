import {fileURLToPath} from 'node:url';
import {DEMO_USERS} from '../../../dev/demo/demoUsers.js';
import {DEMO_PASSWORD} from '../../../dev/demo/logins.js';
import {Product, Resource} from '../../../server/src/models/index.js';
import {deleteLead} from '../../../server/src/services/leadService.js';
import {findOrCreateTeamId} from '../../../server/src/services/userService.js';
import {createLead, createProduct, createUser} from '../../../server/test/index.js';
import {chooseFile, openAdministration, openMoreRow} from '../../support/administrationActions.js';

const IMAGE_PATH = fileURLToPath(
  new URL('../../../dev/demo/cards/tom-whelan.jpg', import.meta.url),
);

const LONG_NAME = 'Alexandrina Featherstonehaugh-Cholmondeley';

async function createLongNamedPerson() {
  await createUser({
    teamId: await findOrCreateTeamId('Northern Rivers and Tablelands'),
    name: LONG_NAME,
    email: 'alexandrina.featherstonehaugh@northern-rivers.example',
    isAdmin: true,
    passwordHash: null,
  });
}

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

/** Expects a device that started offline, so that it has no stored products. */
async function openProductsWithRule(app, rule) {
  await app.waitForText('No connection');
  app.proxy.addRule({method: 'GET', path: '/products', ...rule});
  await app.setOffline(false);
  await app.startSession({email: DEMO_USERS.manager.email, password: DEMO_PASSWORD});
  await openAdministration(app, 'Products');
}

const SCENARIO_STEPS = {
  administration: app => openMoreRow(app, 'Administration'),
  async people(app) {
    await openAdministration(app, 'People');
    await app.waitForText('Mia Chen');
  },
  async 'people-long-names'(app) {
    await createLongNamedPerson();
    await openAdministration(app, 'People');
    await app.waitForText(LONG_NAME);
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
  async 'people-error'(app) {
    app.proxy.addRule({fault: 'serverError', method: 'GET', path: '/admin/users'});
    await openAdministration(app, 'People');
    await app.waitForText('Could not load your people');
  },
  async 'people-out-of-date'(app) {
    await openAdministration(app, 'People');
    await app.waitForText('Mia Chen');
    app.proxy.addRule({fault: 'serverError', method: 'GET', path: '/admin/users'});
    await app.setOffline(true);
    await app.setOffline(false);
    await app.waitForText('This may be out of date');
  },
  async 'people-no-matches'(app) {
    await openAdministration(app, 'People');
    await app.fill('Search people', 'Zed');
    await app.waitForText('No matches');
  },
  person: app => openPerson(app, 'Mia Chen'),
  async 'person-long-name'(app) {
    await createLongNamedPerson();
    await openPerson(app, LONG_NAME);
  },
  async 'person-loading'(app) {
    app.proxy.addRule({fault: 'holdReply', method: 'GET', path: /^\/admin\/users\/./});
    await openAdministration(app, 'People');
    await app.press(/Arjun Mehta/);
  },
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
    await app.getByText('Deactivate Mia Chen?').scrollIntoViewIfNeeded();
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
  async 'organization-loading'(app) {
    app.proxy.addRule({fault: 'holdReply', method: 'GET', path: '/admin/organization/options'});
    await openAdministration(app, 'Organisation');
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
  async 'products-administration-long-names'(app) {
    await createProduct({
      name: 'Halo Commercial Bifacial Double-Glass 720 W with Frameless Mounting Kit',
      category: 'Commercial and industrial panels',
    });
    await openAdministration(app, 'Products');
    await app.fill('Search products', 'Halo');
    await app.waitForText(/Bifacial/);
  },
  async 'products-administration-empty'(app) {
    await Product.destroy({where: {}});
    await openAdministration(app, 'Products');
    await app.waitForText('No products yet');
  },
  async 'product-removal'(app) {
    await openAdministration(app, 'Products');
    await app
      .getByRole('button', {name: /^Remove /})
      .first()
      .click();
    await app.waitForText(/^It leaves the catalog/);
  },
  'product-form': openFirstProduct,
  async 'product-form-images'(app) {
    await openFirstProduct(app);
    await app.getByRole('button', {name: 'Add image'}).scrollIntoViewIfNeeded();
  },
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
  async 'resources-administration-loading'(app) {
    app.proxy.addRule({fault: 'holdRequest', method: 'GET', path: '/resources'});
    await openAdministration(app, 'Resources');
  },
  async 'resources-administration-error'(app) {
    app.proxy.addRule({fault: 'serverError', method: 'GET', path: '/resources'});
    await openAdministration(app, 'Resources');
    await app.waitForText('Could not load your resources');
  },
  async 'resources-administration-empty'(app) {
    await Resource.destroy({where: {}});
    await openAdministration(app, 'Resources');
    await app.waitForText('No resources yet');
  },
  async 'resource-form-offline'(app) {
    await openAdministration(app, 'Resources');
    await app
      .getByRole('button', {name: / · PDF/})
      .first()
      .click();
    await app.waitForText('File uploaded');
    await app.setOffline(true);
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
    name: 'products-administration-loading',
    deviceOptions: {isOffline: true},
    run: app => openProductsWithRule(app, {fault: 'holdRequest'}),
  },
  {
    name: 'products-administration-error',
    deviceOptions: {isOffline: true},
    async run(app) {
      await openProductsWithRule(app, {fault: 'serverError'});
      await app.waitForText('Could not load your products');
    },
  },
];
