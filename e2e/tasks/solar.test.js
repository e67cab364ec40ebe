import {expect, test} from 'vitest';
import {setProductPrice} from '../../server/test/setProductPrice.js';
import {
  getSolarSettings,
  replaceSolarSettings,
} from '../../server/src/services/solarSettingsService.js';
import {
  createClient,
  createDeal,
  createProduct,
  createTeam,
  pullChanges,
} from '../../server/test/index.js';
import {createProposal} from '../../server/test/solarFactories.js';
import {openApp, useAppHarness} from '../support/harness.js';
import {
  addProposalItem,
  openDeal,
  openDealRow,
  reassignDeal,
  takeSitePhoto,
} from '../support/solarActions.js';

useAppHarness();

async function configureSolar() {
  await replaceSolarSettings({
    regions: [
      {name: 'Sydney', dailyYieldKwhPerKw: 3.9, rebatePerKw: 20000},
      {name: 'Perth', dailyYieldKwhPerKw: 4.4, rebatePerKw: 0},
    ],
    importTariff: 34,
    exportTariff: 5,
    pricePerKw: 110000,
    taxPercent: 10,
    version: (await getSolarSettings()).version,
  });
}

async function createOwnDeal() {
  await configureSolar();
  const {rep, manager} = await createTeam();
  return {rep, manager, deal: await createDeal({owner: rep})};
}

const pullRecords = async user => (await pullChanges(createClient(user))).changes;

test('a survey with photos made offline survives a restart and syncs', async () => {
  const {rep, deal} = await createOwnDeal();
  const app = await openApp({user: rep});
  await app.setOffline(true);
  await openDealRow(app, deal, 'Site survey');
  await app.press('Tile');
  await takeSitePhoto(app, 'roof');
  await takeSitePhoto(app, 'meter');
  await app.press('Save survey');
  await app.waitForText('1 of 5 answered · 2 photos');

  await app.restart();
  await openDealRow(app, deal, 'Site survey');
  await expect(app.getByText('Waiting to upload')).toHaveCount(2);
  await app.setOffline(false);

  await expect(app.getByText('Uploaded')).toHaveCount(2);
  await app.waitForSync();
  const {siteSurveys, sitePhotos} = await pullRecords(rep);
  expect(siteSurveys).toMatchObject([{roofType: 'tile'}]);
  expect(sitePhotos.map(({label}) => label).sort()).toEqual(['meter', 'roof']);
});

test('a survey whose deal is reassigned during the edit is kept in Pending changes', async () => {
  const {rep, manager} = await createTeam();
  const deal = await createDeal({owner: rep, title: 'Reassigned roof'});
  const app = await openApp({user: rep});
  await openDealRow(app, deal, 'Site survey');
  await app.fill('Notes', 'Asbestos eaves');
  await reassignDeal(deal, {manager, owner: manager});
  await app.waitForText('This deal was deleted or reassigned');

  await app.press('Save survey');
  await app.press(/^1 change needs attention/);

  await expect(app.getByText('Asbestos eaves')).toBeVisible();
});

test('two people who start the same survey keep the answers of both', async () => {
  const {rep, manager, deal} = await createOwnDeal();
  const app = await openApp({user: rep});
  await app.setOffline(true);
  await openDealRow(app, deal, 'Site survey');
  await app.press('Tile');
  await app.press('Heavy');
  await app.press('Save survey');
  await createClient(manager).patch(`/deals/${deal.id}/site-survey`, {
    roofType: 'metal',
    phaseCount: 3,
    updatedAt: null,
  });

  await app.setOffline(false);
  await app.press('Review');
  await app.press(/^Tile/);
  await app.press('Keep these values');
  await app.waitForSync();

  expect((await pullRecords(rep)).siteSurveys).toMatchObject([
    {roofType: 'tile', shading: 'heavy', phaseCount: 3},
  ]);
});

test('two offline saves of a new proposal sync without a conflict and set the deal value', async () => {
  const {rep, deal} = await createOwnDeal();
  await setProductPrice((await createProduct({name: 'Halo 440'})).id, 18500);
  const app = await openApp({user: rep});
  await openDealRow(app, deal, 'Proposal');
  await app.press('Add a product');
  await app.setOffline(true);
  await app.press(/^Halo 440/);
  await app.fill('Quantity', '10');
  await app.press('Add item');
  await app.press('Save proposal');
  await addProposalItem(app, {description: 'Installation', quantity: '1', unitPrice: '2,000.50'});
  await app.press('Save proposal');
  await app.press('Set as deal value');

  await app.setOffline(false);
  await app.waitForSync();

  const {proposals, deals} = await pullRecords(rep);
  expect(proposals[0].lines.map(({unitPrice}) => unitPrice)).toEqual([18500, 200050]);
  expect(deals[0].value).toBe(423555);
});

test('adding an estimate keeps the unsaved items of a proposal', async () => {
  const {rep, deal} = await createOwnDeal();
  const app = await openApp({user: rep});
  await openDealRow(app, deal, 'Proposal');
  await addProposalItem(app, {description: 'System', quantity: '1', unitPrice: '6000'});

  await app.press(/^Add a savings estimate/);
  await app.fill('Bill amount', '595');
  await app.press('Add to proposal');
  await app.waitForSync();
  await app.press('Save proposal');
  await app.waitForText('Preview and share');
  await app.waitForSync();

  expect((await pullRecords(rep)).proposals).toMatchObject([
    {lines: [{description: 'System'}], estimate: {systemSizeKw: 5, annualUsageKwh: 7000}},
  ]);
});

test('a draft does not hide a discount that was changed while the app was closed', async () => {
  const {rep, manager, deal} = await createOwnDeal();
  const {updatedAt} = await createProposal({user: rep, deal});
  const app = await openApp({user: rep});
  await openDealRow(app, deal, 'Proposal');
  await app.fill('Discount', '50');
  await expect.poll(async () => (await app.getState()).storedValues.user.formDrafts).toBeDefined();
  await app.setOffline(true);
  await app.restart();
  await createClient(manager).patch(`/deals/${deal.id}/proposal`, {discount: 20000, updatedAt});
  await app.setOffline(false);
  await openDeal(app, deal);
  await app.waitForText(/^\$2,832\.50/);

  await app.press(/^Proposal.*\$/);

  await expect(app.getByText('You have an older draft')).toBeVisible();
  await expect(app.getByRole('textbox', {name: /^Discount/})).toHaveValue('200');
});

async function shareNewProposal() {
  const {rep, deal} = await createOwnDeal();
  await createProposal({user: rep, deal});
  const app = await openApp({user: rep});
  await openDealRow(app, deal, 'Proposal');

  await app.press('Preview and share');
  await app.press('Share PDF');
  await app.waitForText('Added to the timeline');
  return {app, rep, deal};
}

test('sharing a proposal is recorded on the timeline', async () => {
  const {app, rep, deal} = await shareNewProposal();
  await app.waitForSync();

  expect((await pullRecords(rep)).activities).toMatchObject([
    {parentId: deal.id, text: 'Shared a proposal for $3,052.50'},
  ]);
});

test('a shared proposal is named after its deal', async () => {
  const {app, deal} = await shareNewProposal();

  expect(await app.withAdapters(({share}) => share.sharedFiles[0].name)).toBe(
    `Proposal - ${deal.title}.pdf`,
  );
});

test('a proposal PDF is downloaded again on each opening', async () => {
  const {rep, deal} = await createOwnDeal();
  await createProposal({user: rep, deal});
  const app = await openApp({user: rep});
  await openDealRow(app, deal, 'Proposal');
  await app.press('Preview and share');
  await app.waitForText('Page 1 of 1');
  await app.press('Back');

  await app.press('Preview and share');
  await app.waitForText('Page 1 of 1');

  expect(
    app.proxy.requests.filter(({method, path}) => method === 'GET' && path.endsWith('/pdf')),
  ).toHaveLength(2);
});

test('a proposal PDF that was opened once is shown offline', async () => {
  const {rep, deal} = await createOwnDeal();
  await createProposal({user: rep, deal});
  const app = await openApp({user: rep});
  await openDealRow(app, deal, 'Proposal');
  await app.press('Preview and share');
  await app.waitForText('Page 1 of 1');
  await app.press('Back');

  await app.setOffline(true);
  await app.press('Preview and share');

  await expect(app.getByText('Page 1 of 1')).toBeVisible();
});

test('an estimate starts in the region that was last chosen', async () => {
  await configureSolar();
  const app = await openApp();
  await app.press('Get an estimate');
  await app.press(/^Region/);
  await app.press('Perth');
  await expect(app.getByRole('textbox', {name: /^Daily yield/})).toHaveValue('4.4');
  await app.press('Back');

  await app.press('Get an estimate');

  await expect(app.getByRole('textbox', {name: /^Daily yield/})).toHaveValue('4.4');
});

test("a visitor's estimate works offline and prefills their quote request", async () => {
  await configureSolar();
  const app = await openApp();
  await app.waitForText('Get an estimate');
  await app.setOffline(true);
  await app.restart();

  await app.press('Get an estimate');
  await app.fill('Bill amount', '595');
  await app.press('Request a quote');

  await expect(app.getByRole('textbox', {name: /^Message/})).toHaveValue(
    'I would like a quote for a 5 kW system in Sydney. We use about 7,000 kWh a year. Estimated first-year saving: $975. Estimated payback: 4.6 years.',
  );
});
