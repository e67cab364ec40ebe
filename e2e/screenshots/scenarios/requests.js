import {Product} from '../../../server/src/models/index.js';
import {
  fillQuoteForm,
  openQuoteForm,
  refuseNextEnquiry,
  waitForVisitorDraft,
} from '../../support/enquiryActions.js';

async function sendQuoteRequest(app, {productName = 'Halo 440', beforeSend, expectedText}) {
  await openQuoteForm(app, productName);
  await fillQuoteForm(app);
  await beforeSend?.(app);
  await app.press('Send quote request');
  await app.waitForText(expectedText);
}

async function openFormWithLongNames(app) {
  const name = 'Halo 440 bifacial all-black photovoltaic module with microinverter';
  await Product.update({name}, {where: {name: 'Halo 440'}});
  await app.restart();
  await openQuoteForm(app, name);
  await fillQuoteForm(app);
  await app.fill('Name', 'Alexandria Featherstonehaugh-Wickramasinghe');
  await app.fill('Email', 'alexandria.featherstonehaugh@northern-rivers-dairy.example.com');
  await app.fill('Message', 'We have three sheds and a house, and lose power in most storms.');
}

const SENT = {expectedText: 'Your reference'};
const OFFLINE = {beforeSend: app => app.setOffline(true), expectedText: 'Saved, not sent yet'};
const REFUSED = {beforeSend: refuseNextEnquiry, expectedText: 'Edit and send again'};
const SENDING = {
  beforeSend: app => app.proxy.addRule({fault: 'holdRequest', method: 'POST', path: '/enquiries'}),
  expectedText: 'Sending your request',
};

export const scenarios = [
  {name: 'request-general-form', run: app => app.press('Send an enquiry')},
  {
    name: 'request-quote-form',
    async run(app) {
      await openQuoteForm(app, 'Halo 440');
      await fillQuoteForm(app);
    },
  },
  {
    name: 'request-form-errors-offline',
    async run(app) {
      await openQuoteForm(app, 'Halo 440');
      await app.setOffline(true);
      await app.press('Send quote request');
      await app.waitForText('Add your name');
    },
  },
  {
    name: 'request-draft-long-names',
    async run(app) {
      await openFormWithLongNames(app);
      await waitForVisitorDraft(app, 'most storms');
      await app.restart();
      await openQuoteForm(app, 'Halo 440');
      await app.waitForText('Your unsaved draft is back');
    },
  },
  {name: 'request-sending', run: app => sendQuoteRequest(app, SENDING)},
  {name: 'request-sent', run: app => sendQuoteRequest(app, SENT)},
  {
    name: 'request-sent-long-names',
    async run(app) {
      await openFormWithLongNames(app);
      await app.press('Send quote request');
      await app.waitForText('Your reference');
      await app.getByText(/most storms/).scrollIntoViewIfNeeded();
    },
  },
  {name: 'request-saved-offline', run: app => sendQuoteRequest(app, OFFLINE)},
  {name: 'request-refused', run: app => sendQuoteRequest(app, REFUSED)},
  {
    name: 'request-refused-banner',
    async run(app) {
      await sendQuoteRequest(app, REFUSED);
      await app.restart();
      await app.waitForText('Halo 440');
    },
  },
  {
    name: 'my-requests',
    async run(app) {
      await sendQuoteRequest(app, SENT);
      await app.restart();
      await sendQuoteRequest(app, {...REFUSED, productName: 'Current 8 Hybrid'});
      await app.restart();
      await sendQuoteRequest(app, {...OFFLINE, productName: 'Reserve 13'});
      await app.press('My requests');
    },
  },
  {
    name: 'my-requests-long-names',
    async run(app) {
      await openFormWithLongNames(app);
      await app.press('Send quote request');
      await app.press('My requests');
    },
  },
  {
    name: 'my-requests-empty',
    async run(app) {
      await sendQuoteRequest(app, SENT);
      await app.press('My requests');
      await app.press(/Halo 440/);
      await app.press('Remove request');
      await app.press('Remove');
      await app.waitForText('No requests yet');
    },
  },
];
