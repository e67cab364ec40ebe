import {Product} from '../../../server/src/models/index.js';

const LONG_PRODUCT_FIELDS = {
  name: 'Halo 440 bifacial all-black photovoltaic module with microinverter',
  category: 'Commercial and agricultural rooftop panels',
  specs: {
    'Temperature coefficient of maximum power': '−0.29% per degree above 25 °C',
    Certification: 'IEC 61215, IEC 61730, IEC 61701 salt mist and IEC 62716 ammonia corrosion',
  },
};

const openProduct = app => app.press(/Halo 440/);

/** Gives the first product long text, and removes the images of the second. */
async function restartWithLongNames(app) {
  await Product.update(LONG_PRODUCT_FIELDS, {where: {name: 'Halo 440'}});
  await Product.update({imagePaths: []}, {where: {name: 'Current 8 Hybrid'}});
  await app.restart();
  await app.waitForText(LONG_PRODUCT_FIELDS.name);
}

/** Expects a device that started offline, so that it has no stored products. */
async function restartWithRule(app, rule) {
  await app.waitForText('No connection');
  app.proxy.addRule({path: '/products', ...rule});
  await app.setOffline(false);
  await app.restart();
}

async function openRemovedProduct(app) {
  await app.waitForText('Halo 440');
  await Product.destroy({where: {name: 'Halo 440'}});
  await openProduct(app);
  await app.waitForText('This product is no longer listed');
}

/** Product Detail shows a request's state only for a product that is not stored. */
async function refetchRemovedProduct(app, rule) {
  await openRemovedProduct(app);
  app.proxy.addRule({path: '/products', ...rule});
  await app.setActive(false);
  await app.setActive(true);
}

async function openVideo(app, rule) {
  await openProduct(app);
  if (rule) app.proxy.addRule({path: /\.mp4$/, ...rule});
  await app.press(/Watch the video/);
}

export const scenarios = [
  {name: 'catalog', run: app => app.waitForText('Halo 440')},
  {
    name: 'catalog-category',
    async run(app) {
      await app.press('Batteries');
      await app.getByText('Not sure what you need?').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'catalog-long-names',
    async run(app) {
      await restartWithLongNames(app);
      await app.getByText(/IEC 61215/).scrollIntoViewIfNeeded();
    },
  },
  {name: 'catalog-no-match', run: app => app.fill('Search products', 'wind turbine')},
  {
    name: 'catalog-loading',
    deviceOptions: {isOffline: true},
    run: app => restartWithRule(app, {fault: 'holdRequest'}),
  },
  {
    name: 'catalog-error',
    deviceOptions: {isOffline: true},
    async run(app) {
      await restartWithRule(app, {fault: 'serverError'});
      await app.waitForText('Could not load the catalog');
    },
  },
  {
    name: 'catalog-empty',
    async run(app) {
      await Product.destroy({where: {}});
      await app.restart();
      await app.waitForText('No products yet');
    },
  },
  {
    name: 'catalog-offline',
    async run(app) {
      await app
        .getByRole('button', {name: /Driveway 7/})
        .locator('img')
        .waitFor();
      await app.setOffline(true);
    },
  },
  {
    name: 'catalog-first-launch-offline',
    deviceOptions: {isOffline: true},
    run: app => app.waitForText('No connection'),
  },
  {
    name: 'product',
    async run(app) {
      await openProduct(app);
      await app.waitForText('Documents');
    },
  },
  {
    name: 'product-media',
    async run(app) {
      await openProduct(app);
      await app.getByRole('button', {name: /image 2 of 2/}).scrollIntoViewIfNeeded();
      await app.waitForText('Halo 440 datasheet');
      await app.getByText('Meridian 580').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'product-long-names',
    async run(app) {
      await restartWithLongNames(app);
      await openProduct(app);
      await app.getByText(/^IEC 61215/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'product-offline',
    async run(app) {
      await openProduct(app);
      await app.waitForText('Documents');
      await app.setOffline(true);
    },
  },
  {
    name: 'product-photo',
    async run(app) {
      await openProduct(app);
      await app.press(/image 1 of 2/);
      await app.getByRole('button', {name: 'Close photo'}).waitFor();
    },
  },
  {name: 'product-removed', run: openRemovedProduct},
  {
    name: 'product-loading',
    async run(app) {
      await refetchRemovedProduct(app, {fault: 'holdRequest'});
      await app.page.getByLabel('Loading the product').waitFor();
    },
  },
  {
    name: 'product-error',
    async run(app) {
      await refetchRemovedProduct(app, {fault: 'serverError'});
      await app.waitForText('Could not load this product');
    },
  },
  {
    name: 'video',
    async run(app) {
      await openVideo(app);
      await app.page.waitForFunction(() => document.querySelector('video')?.currentTime > 2);
    },
  },
  {name: 'video-buffering', run: app => openVideo(app, {fault: 'holdRequest'})},
  {
    name: 'video-error',
    async run(app) {
      await openVideo(app, {fault: 'serverError'});
      await app.waitForText('This video could not be played');
    },
  },
  {
    name: 'video-offline-long-name',
    async run(app) {
      await restartWithLongNames(app);
      await app.setOffline(true);
      await openVideo(app);
      await app.waitForText('Video unavailable offline');
    },
  },
];
