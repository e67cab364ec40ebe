import {ROUTES} from '../../navigation/routeNames';
import {RecentlyDeletedScreen} from './screens/RecentlyDeletedScreen';

export const recentlyDeletedRoutes = [
  {name: ROUTES.recentlyDeleted, component: RecentlyDeletedScreen, access: 'member'},
];
