import {ROUTES} from '../../navigation/routeNames';
import {LeadDetailScreen} from './screens/LeadDetailScreen';

export const leadDetailRoutes = [
  {name: ROUTES.leadDetail, component: LeadDetailScreen, access: 'member'},
];
