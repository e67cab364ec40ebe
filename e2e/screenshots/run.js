import {parseArgs} from 'node:util';
import {launchChromium} from '../support/launchChromium.js';
import {startPreviewServer} from '../support/startPreviewServer.js';
import {createDemoTemplate} from './createDemoTemplate.js';
import {getMorningTimeZone} from './getMorningTimeZone.js';
import {loadScenarios} from './loadScenarios.js';
import {renderArea} from './renderArea.js';
import {DEFAULT_VARIANT_NAMES, VARIANTS} from './variants.js';

function parseOptions() {
  const {values} = parseArgs({
    options: {
      only: {type: 'string', default: ''},
      variants: {type: 'string', default: DEFAULT_VARIANT_NAMES.join(',')},
    },
  });
  const variantNames = values.variants.split(',');
  const unknownName = variantNames.find(name => !(name in VARIANTS));
  if (unknownName !== undefined) {
    throw new RangeError(
      `--variants must be among ${Object.keys(VARIANTS).join(', ')}, received ${unknownName}`,
    );
  }
  return {filters: values.only.split(','), variantNames};
}

const {filters, variantNames} = parseOptions();
// The demo data and the browser share a time zone in which it is now a working morning.
const timezoneId = getMorningTimeZone(new Date());
process.env.TZ = timezoneId;

const areas = await loadScenarios(filters);
const unloadedAreas = areas.filter(({error}) => error);
unloadedAreas.forEach(({area, error}) => console.error(`FAILED to load ${area}: ${error.message}`));
if (areas.every(({scenarios}) => scenarios.length === 0)) {
  throw new RangeError(`--only matches no scenario, received "${filters}"`);
}

const resources = [];
let failureCount = unloadedAreas.length;
try {
  for (const openResource of [startPreviewServer, createDemoTemplate, launchChromium]) {
    resources.push(await openResource());
  }
  const [preview, demoTemplate, browser] = resources;
  const deviceOptions = {browser, previewUrl: preview.url, timezoneId};
  for (const variantName of variantNames) {
    for (const {area, scenarios} of areas) {
      failureCount += await renderArea({area, scenarios, variantName, demoTemplate, deviceOptions});
    }
  }
} finally {
  await Promise.all(resources.map(resource => resource.close()));
}

if (failureCount > 0) {
  console.error(`Failures: ${failureCount}`);
  process.exitCode = 1;
}
