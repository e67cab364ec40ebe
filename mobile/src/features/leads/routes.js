import {ROUTES} from '../../navigation/routeNames';
import {LeadDetailScreen} from './screens/LeadDetailScreen';
import {LeadEditorScreen} from './screens/LeadEditorScreen';

export const leadRoutes = [
  {name: ROUTES.leadDetail, component: LeadDetailScreen, access: 'member'},
  {name: ROUTES.leadForm, component: LeadEditorScreen, access: 'member'},
];
