import {Resource} from '../../../server/src/models/index.js';
import {failDemoStore, getWebPage, routeDemoStore} from '../../support/routeDemoStore.js';

async function openResources(app, expectedText = 'Halo 440 datasheet') {
  await app.openTab('Resources');
  await app.waitForText(expectedText);
}

async function openStore(app) {
  await routeDemoStore(app);
  await app.openTab('Store');
  await getWebPage(app).getByText('Installed in a day').waitFor();
}

export const scenarios = [
  {name: 'resources', run: app => openResources(app)},
  {
    name: 'resources-signed-in',
    login: 'rep',
    async run(app) {
      await app.openTab('More');
      await app.press('Resources');
      await app.getByText('Site visit checklist').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'resources-no-match',
    async run(app) {
      await openResources(app);
      await app.fill('Search resources', 'wind turbine');
    },
  },
  {
    name: 'resources-loading',
    async run(app) {
      app.proxy.addRule({fault: 'holdRequest', path: '/resources'});
      await app.openTab('Resources');
    },
  },
  {
    name: 'resources-empty',
    async run(app) {
      await Resource.destroy({where: {}});
      await openResources(app, 'No resources yet');
    },
  },
  {
    name: 'resources-error',
    async run(app) {
      app.proxy.addRule({fault: 'serverError', path: '/resources'});
      await openResources(app, 'Could not load the resources');
    },
  },
  {
    name: 'resource-pdf',
    async run(app) {
      await openResources(app);
      await app.press(/Halo 440 datasheet/);
      await app.waitForText('Page 1 of 1');
    },
  },
  {
    name: 'resource-pdf-loading',
    async run(app) {
      await openResources(app);
      app.proxy.addRule({fault: 'holdRequest', path: /\.pdf$/});
      await app.press(/Halo 440 datasheet/);
    },
  },
  {
    name: 'resource-withdrawn',
    async run(app) {
      await openResources(app);
      await Resource.update({public: false}, {where: {title: 'Halo 440 datasheet'}});
      await app.press(/Halo 440 datasheet/);
      await app.waitForText('This resource is no longer available');
    },
  },
  {
    name: 'resource-pdf-offline',
    async run(app) {
      await openResources(app);
      await app.setOffline(true);
      await app.press(/Halo 440 datasheet/);
      await app.waitForText('No connection');
    },
  },
  {
    name: 'resource-web-page',
    async run(app) {
      await routeDemoStore(app);
      await openResources(app);
      await app.press(/installation day/);
      await getWebPage(app).getByText('Installation day').waitFor();
    },
  },
  {name: 'store', run: openStore},
  {
    name: 'store-offline',
    async run(app) {
      await openStore(app);
      await app.setOffline(true);
      await app.waitForText('Store unavailable offline');
    },
  },
  {
    name: 'store-error',
    async run(app) {
      await failDemoStore(app);
      await app.openTab('Store');
      await app.waitForText('Store did not load');
    },
  },
];
