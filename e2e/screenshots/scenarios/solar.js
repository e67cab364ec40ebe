import {Deal, Organization, SolarSettings} from '../../../server/src/models/index.js';
import {createProposal} from '../../../server/test/solarFactories.js';
import {
  addProposalItem,
  openDealRow,
  openSiteCamera,
  reassignDeal,
  takeSitePhoto,
} from '../../support/solarActions.js';
import {scrollTo} from '../scrollTo.js';

const STARTED_DEAL = {title: 'Home 10 kW + battery', query: 'Ana Costa'};
const BLANK_DEAL = {title: 'Townhouse 8 kW'};
const LONG_DEAL = {title: 'Shearing shed, mill and visitor centre 66 kW with ground mount'};

const PDF_PATH_PATTERN = /\/proposal\/pdf$/;

async function openEstimateResult(app) {
  await app.press('Get an estimate');
  await app.fill('Bill amount', '595');
  await app.waitForText('Estimated first-year saving');
}

async function openSettings(app) {
  await app.openTab('More');
  await app.press('Administration');
  await app.press(/^Solar settings/);
}

async function openPdf(app, deal) {
  await openDealRow(app, deal, 'Proposal');
  await app.press('Preview and share');
}

/** Gives the blank deal a proposal with `values`, which the device pulls as it restarts. */
async function addProposal(app, user, values) {
  const deal = await Deal.findOne({where: BLANK_DEAL});
  const proposal = await createProposal({user, deal, ...values});
  await app.restart();
  return proposal;
}

/** Saves the blank deal's proposal offline while `otherUser` saves another, then reconnects. */
async function createProposalConflict(app, otherUser) {
  await openDealRow(app, BLANK_DEAL, 'Proposal');
  await app.setOffline(true);
  await addProposalItem(app, {description: 'Halo 440', quantity: '18', unitPrice: '185'});
  await addProposalItem(app, {description: 'Installation', quantity: '1', unitPrice: '2400'});
  await app.press('Save proposal');
  const deal = await Deal.findOne({where: BLANK_DEAL});
  await createProposal({
    user: otherUser,
    deal,
    lines: [{description: 'Eclipse 415', quantity: 19, unitPrice: 21000}],
    expiresOn: undefined,
  });
  await app.setOffline(false);
}

const removeRegions = () => SolarSettings.update({regions: []}, {where: {}});

function createScenario(name, login, run) {
  return {name: `solar-${name}`, login, run};
}

export const scenarios = [
  createScenario('catalog-card', undefined, app => app.waitForText('Get an estimate')),
  createScenario('catalog-no-region', undefined, async app => {
    await app.waitForText('Get an estimate');
    await removeRegions();
    await app.restart();
    await app.waitForText('Halo 440');
    await app.getByText('Get an estimate').waitFor({state: 'hidden'});
  }),
  createScenario('estimate-no-region', undefined, async app => {
    await app.press('Get an estimate');
    await removeRegions();
    await app.setActive(false);
    await app.setActive(true);
    await app.waitForText('Estimates are not available yet');
  }),
  createScenario('estimate-empty', undefined, async app => {
    await app.press('Get an estimate');
    await app.waitForText('Start with a power bill');
  }),
  createScenario('estimate', undefined, openEstimateResult),
  createScenario('estimate-chart', undefined, async app => {
    await openEstimateResult(app);
    await scrollTo(app, 'Savings over 25 years');
  }),
  createScenario('estimate-invalid', undefined, async app => {
    await openEstimateResult(app);
    await app.fill('Import tariff', '0');
    await scrollTo(app, 'Assumptions');
  }),
  createScenario('estimate-long-names', 'rep', async app => {
    await openDealRow(app, LONG_DEAL, 'Proposal');
    await app.press(/^Add a savings estimate/);
    await app.fill('Bill amount', '185000');
    await app.fill('System size', '950');
    await app.getByText('Simple payback').scrollIntoViewIfNeeded();
  }),
  createScenario('survey-reassigned', 'rep', async (app, {users}) => {
    await openDealRow(app, LONG_DEAL, 'Site survey');
    await app.press('Metal');
    await reassignDeal(LONG_DEAL, {manager: users.manager, owner: users.newRep});
    await app.waitForText('This deal was deleted or reassigned');
  }),
  createScenario('survey-camera', 'rep', async app => {
    await openDealRow(app, BLANK_DEAL, 'Site survey');
    await openSiteCamera(app, 'roof');
    await app.getByRole('button', {name: 'Take photo'}).waitFor();
  }),
  createScenario('survey', 'rep', async app => {
    await openDealRow(app, STARTED_DEAL, 'Site survey');
    await app.waitForText('Roof type');
  }),
  createScenario('survey-photos-offline', 'rep', async app => {
    await openDealRow(app, STARTED_DEAL, 'Site survey');
    await app.getByRole('button', {name: 'Meter photo, enlarge'}).waitFor();
    await app.setOffline(true);
    await takeSitePhoto(app, 'bill');
    await scrollTo(app, 'Photos');
  }),
  createScenario('survey-empty', 'rep', async app => {
    await openDealRow(app, BLANK_DEAL, 'Site survey');
    await scrollTo(app, 'Photos');
  }),
  createScenario('survey-upload-failed', 'rep', async app => {
    await openDealRow(app, BLANK_DEAL, 'Site survey');
    app.proxy.addRule({
      fault: 'serverError',
      status: 413,
      method: 'POST',
      path: '/media',
      count: 1,
    });
    await takeSitePhoto(app, 'roof');
    await app.waitForText('Not uploaded');
    app.proxy.addRule({fault: 'holdRequest', method: 'POST', path: '/media'});
    await takeSitePhoto(app, 'meter');
    await scrollTo(app, 'Not uploaded');
  }),
  createScenario('proposal-items', 'rep', async app => {
    await openDealRow(app, STARTED_DEAL, 'Proposal');
    await scrollTo(app, 'Items');
  }),
  createScenario('proposal-other-currency', 'rep', async app => {
    await Organization.update({currency: 'NZD'}, {where: {}});
    await app.restart();
    await openDealRow(app, STARTED_DEAL, 'Proposal');
    await app.waitForText('This deal is in AUD');
  }),
  createScenario('proposal', 'rep', async app => {
    await openDealRow(app, STARTED_DEAL, 'Proposal');
    await app.waitForText('Subtotal');
  }),
  createScenario('proposal-long-names-offline', 'rep', async app => {
    await openDealRow(app, LONG_DEAL, 'Proposal');
    await app.setOffline(true);
    await addProposalItem(app, {
      description: 'Ground-mount frames, trenching and a new main switchboard for the mill',
      quantity: '120',
      unitPrice: '10287.99',
    });
    await app.press('Save proposal');
    await scrollTo(app, 'Total');
  }),
  createScenario('proposal-terms', 'rep', async app => {
    await openDealRow(app, STARTED_DEAL, 'Proposal');
    await app.fill('Discount', '99999');
    await app.press('Save proposal');
    await scrollTo(app, 'Terms');
  }),
  createScenario('proposal-empty', 'rep', async app => {
    await openDealRow(app, BLANK_DEAL, 'Proposal');
    await app.waitForText('No items yet');
  }),
  createScenario('proposal-products', 'rep', async app => {
    await openDealRow(app, BLANK_DEAL, 'Proposal');
    await app.press('Add a product');
    await app.waitForText('Halo 440');
  }),
  createScenario('proposal-item', 'rep', async app => {
    await openDealRow(app, STARTED_DEAL, 'Proposal');
    await app.press(/^Halo 440/);
    await app.waitForText('Edit item');
  }),
  createScenario('proposal-item-edited', 'rep', async app => {
    await openDealRow(app, STARTED_DEAL, 'Proposal');
    await app.press(/^Halo 440/);
    await app.fill('Quantity', '24');
    await app.waitForText('Discard');
  }),
  createScenario('proposal-conflict', 'rep', async (app, {users}) => {
    await createProposalConflict(app, users.manager);
    await app.press('Review');
    await scrollTo(app, 'Their change');
  }),
  createScenario('proposal-pdf', 'rep', async app => {
    await openPdf(app, STARTED_DEAL);
    await app.waitForText(/^Page 1 of/);
  }),
  createScenario('proposal-pdf-loading', 'rep', async app => {
    const rule = app.proxy.addRule({fault: 'holdRequest', method: 'GET', path: PDF_PATH_PATTERN});
    await openPdf(app, STARTED_DEAL);
    await rule.waitUntilApplied();
  }),
  createScenario('proposal-pdf-error', 'rep', async app => {
    app.proxy.addRule({fault: 'serverError', method: 'GET', path: PDF_PATH_PATTERN});
    await openPdf(app, STARTED_DEAL);
    await app.waitForText('Could not load the PDF');
  }),
  createScenario('proposal-pdf-expired', 'rep', async (app, {users}) => {
    await addProposal(app, users.rep, {expiresOn: '2026-03-15'});
    await openPdf(app, BLANK_DEAL);
    await app.waitForText(/^Page 1 of/);
  }),
  createScenario('proposal-pdf-unprintable', 'rep', async (app, {users}) => {
    const lines = [{description: 'Արև 440 W', quantity: 18, unitPrice: 18500}];
    await addProposal(app, users.rep, {lines});
    await openPdf(app, BLANK_DEAL);
    await app.waitForText(/^Page 1 of/);
  }),
  createScenario('proposal-pdf-offline', 'rep', async app => {
    await openDealRow(app, STARTED_DEAL, 'Proposal');
    await app.setOffline(true);
    await app.fill('Discount', '500');
    await app.press('Save proposal');
    await app.press('Preview and share');
    await app.waitForText('The PDF needs a connection');
  }),
  createScenario('proposal-pdf-conflict', 'rep', async (app, {users}) => {
    await createProposalConflict(app, users.manager);
    await app.press('Preview and share');
    await app.waitForText('A change needs your attention');
  }),
  createScenario('proposal-pdf-empty', 'rep', async (app, {users}) => {
    const {id, updatedAt} = await addProposal(app, users.rep);
    await openPdf(app, BLANK_DEAL);
    await app.waitForText(/^Page 1 of/);
    await createProposal({user: users.manager, deal: {id}, lines: [], updatedAt});
    await app.setActive(false);
    await app.setActive(true);
    await app.waitForText('The PDF appears once the proposal has an item.');
  }),
  createScenario('settings', 'manager', async app => {
    await openSettings(app);
    await app.waitForText('Sydney');
  }),
  createScenario('settings-region', 'manager', async app => {
    await openSettings(app);
    await app.press(/^Sydney/);
    await app.waitForText('Edit region');
  }),
  createScenario('settings-loading', 'manager', async app => {
    const rule = app.proxy.addRule({fault: 'holdRequest', method: 'GET', path: '/solar-settings'});
    await openSettings(app);
    await rule.waitUntilApplied();
  }),
  createScenario('settings-error', 'manager', async app => {
    app.proxy.addRule({fault: 'serverError', method: 'GET', path: '/solar-settings'});
    await openSettings(app);
    await app.waitForText('Could not load the settings');
  }),
  createScenario('settings-long-names', 'manager', async app => {
    const name = 'Southern Highlands, Shoalhaven and Southern Tablelands';
    const regions = [{name, dailyYieldKwhPerKw: 4.25, rebatePerKw: 123_456}];
    await SolarSettings.update({regions}, {where: {}});
    await openSettings(app);
    await scrollTo(app, name);
  }),
  createScenario('settings-no-region', 'manager', async app => {
    await removeRegions();
    await openSettings(app);
    await scrollTo(app, 'No regions yet');
  }),
  createScenario('settings-offline', 'manager', async app => {
    await app.setOffline(true);
    await openSettings(app);
    await app.waitForText('Connect to load the settings.');
  }),
];
