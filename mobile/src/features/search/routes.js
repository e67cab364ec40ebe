import {ROUTES} from '../../navigation/routeNames';
import {SearchScreen} from './screens/SearchScreen';

export const searchRoutes = [{name: ROUTES.search, component: SearchScreen, access: 'member'}];
