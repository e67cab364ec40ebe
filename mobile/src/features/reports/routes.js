import {ROUTES} from '../../navigation/routeNames';
import {ReportsScreen} from './screens/ReportsScreen';

export const reportRoutes = [{name: ROUTES.reports, component: ReportsScreen, access: 'member'}];
