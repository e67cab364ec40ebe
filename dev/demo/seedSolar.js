import {getDefaultExpiryDate} from '@sunward/domain';
import {Deal, Product} from '../../server/src/models/index.js';
import {updateProduct} from '../../server/src/services/administration/productWrites.js';
import {saveMedia} from '../../server/src/services/media/index.js';
import {saveProposal} from '../../server/src/services/proposals/proposalService.js';
import {createSitePhoto, saveSiteSurvey} from '../../server/src/services/siteSurveyService.js';
import {replaceSolarSettings} from '../../server/src/services/solarSettingsService.js';
import {drawSitePhoto} from './solar/drawSitePhoto.js';

const DAILY_YIELD_BY_REGION = {
  Sydney: 3.9,
  Melbourne: 3.6,
  Brisbane: 4.2,
  Adelaide: 4.2,
  Perth: 4.4,
  Hobart: 3.5,
  Canberra: 4.3,
  Darwin: 4.4,
};
const REBATE_PER_KW = 20_000;
const DEFAULT_PRICES = {importTariff: 34, exportTariff: 5, pricePerKw: 110_000};
const TAX_PERCENT = 10;

const PRICE_BY_PRODUCT_NAME = {
  'Halo 440': 18_500,
  'Eclipse 415': 21_000,
  'Meridian 580': 23_500,
  'Current 5': 119_000,
  'Current 8 Hybrid': 245_000,
  'Current 20 Pro': 390_000,
  'Reserve 9': 590_000,
  'Reserve 13': 790_000,
  'Driveway 7': 115_000,
  'Driveway 22': 169_000,
  'Ember 270': 285_000,
};
const FEATURED_DEAL = {title: 'Home 10 kW + battery', value: 1_680_000};

function buildProductLine(description, quantity) {
  return {description, quantity, unitPrice: PRICE_BY_PRODUCT_NAME[description]};
}

async function seedSettings(context) {
  const regions = Object.entries(DAILY_YIELD_BY_REGION).map(([name, dailyYieldKwhPerKw]) => ({
    name,
    dailyYieldKwhPerKw,
    rebatePerKw: REBATE_PER_KW,
  }));
  await replaceSolarSettings({...DEFAULT_PRICES, taxPercent: TAX_PERCENT, regions, version: 0});
  for (const {id, name} of await Product.findAll({raw: true})) {
    await updateProduct(context, id, {price: PRICE_BY_PRODUCT_NAME[name] ?? null});
  }
}

async function seedSurvey(context, dealId, mediaDirectory) {
  await saveSiteSurvey(context, dealId, {
    roofType: 'metal',
    storeyCount: 1,
    orientation: 'north',
    shading: 'light',
    phaseCount: 3,
    notes: 'The gum tree shades the west corner after 4 pm. Room for the battery beside the meter.',
    updatedAt: null,
  });
  for (const label of ['roof', 'switchboard', 'meter']) {
    const buffer = await drawSitePhoto(label);
    const file = {mediaDirectory, buffer, contentType: 'image/jpeg', uploaderId: context.user.id};
    await createSitePhoto(context, dealId, {label, path: await saveMedia(file)});
  }
}

function seedProposal(context, dealId, now) {
  return saveProposal(context, dealId, {
    lines: [
      buildProductLine('Halo 440', 23),
      buildProductLine('Current 8 Hybrid', 1),
      buildProductLine('Reserve 13', 1),
      {description: 'Installation and grid connection', quantity: 1, unitPrice: 295_000},
    ],
    discount: 35_500,
    rebate: 10 * REBATE_PER_KW,
    taxPercent: TAX_PERCENT,
    expiresOn: getDefaultExpiryDate(now),
    estimate: {
      ...DEFAULT_PRICES,
      regionName: 'Sydney',
      dailyYieldKwhPerKw: DAILY_YIELD_BY_REGION.Sydney,
      rebatePerKw: REBATE_PER_KW,
      systemSizeKw: 10,
      annualUsageKwh: 14_000,
      selfConsumptionPercent: 65,
      degradationPercent: 0.5,
    },
    updatedAt: null,
  });
}

/** Adds the solar settings, product prices, and a survey and a proposal on one of the rep's deals. */
export async function seedSolar({users, now, configuration}) {
  await seedSettings({user: users.manager});
  const deal = await Deal.findOne({
    where: {ownerId: users.rep.id, ...FEATURED_DEAL},
    raw: true,
  });
  await seedSurvey({user: users.rep}, deal.id, configuration.mediaDirectory);
  await seedProposal({user: users.rep}, deal.id, now);
}
