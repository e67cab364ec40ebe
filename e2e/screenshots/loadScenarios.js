import {readdir} from 'node:fs/promises';
import path from 'node:path';

const SCENARIO_DIRECTORY_URL = new URL('./scenarios/', import.meta.url);

/**
 * Returns `{area, scenarios}` for each file in scenarios/, keeping the scenarios whose
 * `<area>/<name>` contains one of `filters`. A file that fails to load yields `{area, error}`.
 */
export async function loadScenarios(filters) {
  const fileNames = (await readdir(SCENARIO_DIRECTORY_URL)).filter(name => name.endsWith('.js'));

  return Promise.all(
    fileNames.sort().map(async fileName => {
      const area = path.basename(fileName, '.js');
      const isSelected = ({name}) => filters.some(filter => `${area}/${name}`.includes(filter));
      try {
        const {scenarios} = await import(new URL(fileName, SCENARIO_DIRECTORY_URL));
        return {area, scenarios: scenarios.filter(isSelected)};
      } catch (error) {
        return {area, scenarios: [], error};
      }
    }),
  );
}
