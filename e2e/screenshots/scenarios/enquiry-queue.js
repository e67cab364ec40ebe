import {Enquiry} from '../../../server/src/models/index.js';

const LONG_ENQUIRY_FIELDS = {
  name: 'Alexandria Featherstonehaugh-Wickramasinghe',
  email: 'alexandria.featherstonehaugh@northern-rivers-dairy.example.com',
  productName: 'Halo 440 bifacial all-black photovoltaic module with microinverter',
  quantity: 12000,
};

async function openQueue(app) {
  await app.openTab('More');
  await app.press(/^Enquiries/);
}

async function openEnquiry(app, name) {
  await openQueue(app);
  await app.getByText(name).first().click();
  await app.getByRole('heading', {name}).waitFor();
}

function lengthenFirstEnquiry() {
  return Enquiry.update(LONG_ENQUIRY_FIELDS, {where: {name: 'Hannah Brooks'}});
}

/** Opens an enquiry that the device has not stored, as its alert does, with `fault` on its request. */
async function openAlertWithFault(app, fault) {
  const {id} = await Enquiry.findOne({where: {name: 'Hannah Brooks'}});
  const rule = app.proxy.addRule({fault, method: 'GET', path: `/enquiries/${id}`});
  await app.withAdapters(
    ({pushService}, recordId) => pushService.emitOpen({recordType: 'enquiry', recordId}),
    id,
  );
  await rule.waitUntilApplied();
}

export const scenarios = [
  {name: 'queue-dashboard', run: app => app.waitForText('4 enquiries waiting')},
  {
    name: 'queue-open',
    async run(app) {
      await openQueue(app);
      await app.waitForText('Already a lead');
    },
  },
  {name: 'queue-detail', run: app => openEnquiry(app, 'Hannah Brooks')},
  {
    name: 'queue-offline-long-names',
    async run(app) {
      await lengthenFirstEnquiry();
      await openQueue(app);
      await app.waitForText(LONG_ENQUIRY_FIELDS.name);
      await app.setOffline(true);
    },
  },
  {
    name: 'queue-detail-long-names',
    async run(app) {
      await lengthenFirstEnquiry();
      await openEnquiry(app, LONG_ENQUIRY_FIELDS.name);
    },
  },
  {name: 'queue-detail-loading', run: app => openAlertWithFault(app, 'holdRequest')},
  {
    name: 'queue-detail-error',
    async run(app) {
      await openAlertWithFault(app, 'serverError');
      await app.waitForText('Could not load this enquiry');
    },
  },
  {name: 'queue-existing-lead', run: app => openEnquiry(app, 'Tom Whelan')},
  {
    name: 'queue-owner-picker',
    async run(app) {
      await openEnquiry(app, 'Tom Whelan');
      await app.press('Convert to lead');
      await app.waitForText(/Already has this contact/);
    },
  },
  {
    name: 'queue-converted',
    async run(app) {
      await openEnquiry(app, 'Hannah Brooks');
      await app.press('Convert to lead');
      await app.press(/Mia Chen/);
      await app.waitForText('Assigned to Mia Chen');
    },
  },
  {
    name: 'queue-closed',
    async run(app) {
      await openEnquiry(app, 'Leo Tanaka');
      await app.press('Close enquiry');
      await app.waitForText('Reopen enquiry');
    },
  },
  {
    name: 'queue-empty',
    async run(app) {
      await Enquiry.destroy({where: {status: 'open'}});
      await openQueue(app);
      await app.waitForText('No one is waiting');
    },
  },
  {
    name: 'queue-loading',
    async run(app) {
      const rule = app.proxy.addRule({fault: 'holdRequest', method: 'GET', path: '/enquiries'});
      await openQueue(app);
      await rule.waitUntilApplied();
    },
  },
  {
    name: 'queue-error',
    async run(app) {
      app.proxy.addRule({fault: 'serverError', method: 'GET', path: '/enquiries'});
      await openQueue(app);
      await app.waitForText('Could not load the enquiries');
    },
  },
  {
    name: 'queue-offline',
    async run(app) {
      await openEnquiry(app, 'Hannah Brooks');
      await app.setOffline(true);
      await app.waitForText(/^Last updated/);
    },
  },
].map(scenario => ({...scenario, login: 'manager'}));
