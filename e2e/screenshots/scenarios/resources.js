import {renderStoreResponse} from '../../../dev/demo/store/renderStoreResponse.js';
import {DEMO_STORE_URL} from '../../../dev/demo/store/storeAddress.js';
import {Resource} from '../../../server/src/models/index.js';
import {updateOrganization} from '../../../server/src/services/organizationService.js';
import {
  failDemoStore,
  getWebPage,
  holdDemoStore,
  routeDemoStore,
} from '../../support/routeDemoStore.js';

const LONG_TITLE = 'Halo 440 installation, commissioning and maintenance manual, third edition';
const OTHER_SITE_URL = 'https://installations.northern-rivers-solar.example/';

async function openResources(app, expectedText = 'Halo 440 datasheet') {
  await app.openTab('Resources');
  await app.waitForText(expectedText);
}

async function openResourcesWithLongTitle(app) {
  await Resource.update({title: LONG_TITLE}, {where: {title: 'Halo 440 datasheet'}});
  await openResources(app, LONG_TITLE);
}

async function openStore(app) {
  await routeDemoStore(app);
  await app.openTab('Store');
  await getWebPage(app).getByText('Installed in a day').waitFor();
}

/** Points the store's "How it works" link at `OTHER_SITE_URL`, answered inside the browser. */
async function routeStoreWithOtherSite(app) {
  const homePage = renderStoreResponse('/');
  const body = homePage.body.replace('href="/installation"', `href="${OTHER_SITE_URL}"`);
  await routeDemoStore(app);
  await app.page.route(`${DEMO_STORE_URL}/`, route => route.fulfill({...homePage, body}));
  await app.page.route(`${OTHER_SITE_URL}**`, route => {
    const {pathname} = new URL(route.request().url());
    return route.fulfill(renderStoreResponse(pathname === '/' ? '/installation' : pathname));
  });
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
    name: 'resources-offline-long-name',
    async run(app) {
      await openResourcesWithLongTitle(app);
      await app.setOffline(true);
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
    name: 'resource-pdf-damaged-long-name',
    async run(app) {
      await openResourcesWithLongTitle(app);
      const headers = {'access-control-allow-origin': '*'};
      await app.page.route('**/*.pdf', route => route.fulfill({headers, body: 'Not a PDF'}));
      await app.press(new RegExp(LONG_TITLE));
      await app.waitForText('This document cannot be shown');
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
    name: 'store-other-site',
    async run(app) {
      await routeStoreWithOtherSite(app);
      await app.openTab('Store');
      await getWebPage(app).getByText('How it works').click();
      await app.waitForText('Another site');
    },
  },
  {
    name: 'store-loading',
    async run(app) {
      await holdDemoStore(app);
      await app.waitForText('Halo 440');
      await app.openTab('Store');
    },
  },
  {
    name: 'store-first-launch-offline',
    deviceOptions: {isOffline: true},
    async run(app) {
      await app.openTab('Store');
      await app.waitForText('Store unavailable offline');
    },
  },
  {
    name: 'store-closed',
    login: 'rep',
    async run(app) {
      await routeDemoStore(app);
      await app.openTab('More');
      await app.press('Store');
      await updateOrganization({storeUrl: null});
      await app.setActive(false);
      await app.setActive(true);
      await app.waitForText('The store is closed');
    },
  },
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
