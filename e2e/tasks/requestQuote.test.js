import {beforeEach, expect, test} from 'vitest';
import {Enquiry, Product} from '../../server/src/models/index.js';
import {createProduct} from '../../server/test/index.js';
import {
  fillQuoteForm,
  openQuoteForm,
  refuseNextEnquiry,
  waitForVisitorDraft,
} from '../support/enquiryActions.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

const REFERENCE_PATTERN = /^[A-Z2-9]{4}-[A-Z2-9]{4}$/;

beforeEach(async () => {
  await Enquiry.destroy({where: {}});
  await Product.destroy({where: {}});
});

async function openFilledQuoteForm() {
  await createProduct({name: 'Halo 440'});
  const app = await openApp();
  await openQuoteForm(app, 'Halo 440');
  await fillQuoteForm(app);
  return app;
}

const readReference = app => app.getByText(REFERENCE_PATTERN).textContent();
const listEnquiries = () => Enquiry.findAll({raw: true});

test('a visitor requests a quote for two and gets its reference', async () => {
  const app = await openFilledQuoteForm();

  await app.press('Send quote request');

  const reference = await readReference(app);
  expect(await listEnquiries()).toMatchObject([
    {reference, kind: 'quote', quantity: 2, productName: 'Halo 440', status: 'open'},
  ]);
});

test("a visitor's unsent form survives a restart", async () => {
  const app = await openFilledQuoteForm();
  await waitForVisitorDraft(app, '0491 570 156');

  await app.restart();
  await openQuoteForm(app, 'Halo 440');

  await expect(app.getByLabel('Name')).toHaveValue('Ann Park');
  await expect(app.getByLabel('Quantity')).toHaveValue('2');
});

test('a request made offline survives a restart and a lost reply, and is stored once', async () => {
  const app = await openFilledQuoteForm();
  await app.setOffline(true);
  await app.press('Send quote request');
  await app.waitForText('Saved, not sent yet');
  await app.restart();
  await app.press('My requests, 1');
  const lostReply = app.proxy.addRule({fault: 'dropReply', method: 'POST', path: '/enquiries'});

  await app.setOffline(false);
  await lostReply.waitUntilApplied();
  await app.restart();
  lostReply.release();
  await app.press(/^My requests/);

  const reference = await readReference(app);
  expect(await listEnquiries()).toMatchObject([{reference, name: 'Ann Park'}]);
});

test('a request arrives although its product was removed while it waited', async () => {
  const app = await openFilledQuoteForm();
  await app.setOffline(true);
  await app.press('Send quote request');
  await app.waitForText('Saved, not sent yet');

  await Product.destroy({where: {}});
  await app.setOffline(false);

  const reference = await readReference(app);
  expect(await listEnquiries()).toMatchObject([
    {reference, productId: null, productName: 'Halo 440'},
  ]);
});

test('a visitor corrects a refused request and sends it again', async () => {
  const app = await openFilledQuoteForm();
  await refuseNextEnquiry(app);
  await app.press('Send quote request');

  await app.press('Edit and send again');
  await app.fill('Phone', '0491 570 157');
  await app.press('Send quote request');

  const reference = await readReference(app);
  expect(await listEnquiries()).toMatchObject([{reference, phone: '+61491570157', quantity: 2}]);
});
