import {ROUTES} from '../../navigation/routeNames';
import {DealDetailScreen} from './screens/DealDetailScreen';
import {DealEditorScreen} from './screens/DealEditorScreen';

export const dealRoutes = [
  {name: ROUTES.dealDetail, component: DealDetailScreen, access: 'member'},
  {name: ROUTES.dealForm, component: DealEditorScreen, access: 'member'},
];
