import {Deal} from '../../../server/src/models/index.js';
import {createProposal} from '../../../server/test/solarFactories.js';
import {addProposalItem, openDealRow, takeSitePhoto} from '../../support/solarActions.js';

const STARTED_DEAL = {title: 'Home 10 kW + battery', query: 'Ana Costa'};
const BLANK_DEAL = {title: 'Townhouse 8 kW'};

const scrollTo = (app, text) =>
  app
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView());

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

function createScenario(name, login, run) {
  return {name: `solar-${name}`, login, run};
}

export const scenarios = [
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
  createScenario('proposal', 'rep', async app => {
    await openDealRow(app, STARTED_DEAL, 'Proposal');
    await app.waitForText('Subtotal');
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
  createScenario('proposal-conflict', 'rep', async (app, {users}) => {
    await openDealRow(app, BLANK_DEAL, 'Proposal');
    await app.setOffline(true);
    await addProposalItem(app, {description: 'Halo 440', quantity: '18', unitPrice: '185'});
    await addProposalItem(app, {description: 'Installation', quantity: '1', unitPrice: '2400'});
    await app.press('Save proposal');
    const deal = await Deal.findOne({where: BLANK_DEAL});
    await createProposal({
      user: users.manager,
      deal,
      lines: [{description: 'Eclipse 415', quantity: 19, unitPrice: 21000}],
      expiresOn: undefined,
    });
    await app.setOffline(false);
    await app.press('Review');
    await scrollTo(app, 'Their change');
  }),
  createScenario('proposal-pdf', 'rep', async app => {
    await openDealRow(app, STARTED_DEAL, 'Proposal');
    await app.press('Preview and share');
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
  createScenario('settings', 'manager', async app => {
    await openSettings(app);
    await app.waitForText('Sydney');
  }),
  createScenario('settings-region', 'manager', async app => {
    await openSettings(app);
    await app.press(/^Sydney/);
    await app.waitForText('Edit region');
  }),
  createScenario('settings-offline', 'manager', async app => {
    await app.setOffline(true);
    await openSettings(app);
    await app.waitForText('The settings did not load');
  }),
];
