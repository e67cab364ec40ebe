import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/paths.js';
import {DEVICE_PROFILES} from '../../dev/preview/deviceProfiles.js';
import {renderScenario} from './renderScenario.js';
import {VARIANTS} from './variants.js';
import {writeContactSheets} from './writeContactSheets.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');

/** Writes the screenshots and contact sheets of one area in one variant. Returns the failure count. */
export async function renderArea({area, scenarios, variantName, demoTemplate, deviceOptions}) {
  const variant = VARIANTS[variantName];
  const variantDirectory = path.join(OUTPUT_DIRECTORY, variantName);
  const screenshots = [];
  let failureCount = 0;
  await mkdir(variantDirectory, {recursive: true});
  await mkdir(SHEET_DIRECTORY, {recursive: true});

  for (const scenario of scenarios) {
    if (scenario.devices && !scenario.devices.includes(variant.device)) continue;
    const {image, error} = await renderScenario(scenario, {
      demoTemplate,
      deviceOptions: {...deviceOptions, ...variant},
    });
    const failedName = `${scenario.name}.failed`;
    const name = error ? failedName : scenario.name;
    await rm(path.join(variantDirectory, `${failedName}.png`), {force: true});
    await writeFile(path.join(variantDirectory, `${name}.png`), image);
    screenshots.push({name, image});
    if (error) {
      failureCount += 1;
      console.error(`FAILED ${variantName}/${scenario.name}: ${error.stack}`);
    }
  }

  const sheetFiles = await writeContactSheets({
    screenshots,
    ...DEVICE_PROFILES[variant.device],
    outputDirectory: SHEET_DIRECTORY,
    baseName: `${area}-${variantName}`,
  });
  sheetFiles.forEach(file => console.log(path.relative(process.cwd(), file)));
  return failureCount;
}
