import {ROUTES} from '../../navigation/routeNames';
import {ConflictScreen} from './screens/ConflictScreen';
import {PendingChangesScreen} from './screens/PendingChangesScreen';

export const pendingChangeRoutes = [
  {name: ROUTES.pendingChanges, component: PendingChangesScreen, access: 'member'},
  {name: ROUTES.conflict, component: ConflictScreen, access: 'member'},
];
