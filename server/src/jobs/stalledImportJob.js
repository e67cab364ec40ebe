import {endStalledImports} from '../services/import/endImport.js';

export const stalledImportJob = {
  name: 'stalled-import',
  schedule: '*/15 * * * *',
  run: endStalledImports,
};
