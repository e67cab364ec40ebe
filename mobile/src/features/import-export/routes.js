import {ROUTES} from '../../navigation/routeNames';
import {ImportExportScreen} from './screens/ImportExportScreen';
import {LeadImportScreen} from './screens/LeadImportScreen';

export const importExportRoutes = [
  {name: ROUTES.importExport, component: ImportExportScreen, access: 'member'},
  {name: ROUTES.leadImport, component: LeadImportScreen, access: 'member'},
];
