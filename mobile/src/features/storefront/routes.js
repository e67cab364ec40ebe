import {ROUTES} from '../../navigation/routeNames';
import {StoreScreen} from './screens/StoreScreen';

export const storefrontRoutes = [{name: ROUTES.store, component: StoreScreen, access: 'member'}];
