import {ROUTES} from '../../navigation/routeNames';
import {AlertRecordScreen} from './screens/AlertRecordScreen';
import {NotificationsScreen} from './screens/NotificationsScreen';

export const notificationRoutes = [
  {name: ROUTES.notifications, component: NotificationsScreen, access: 'member'},
  {name: ROUTES.alertRecord, component: AlertRecordScreen, access: 'member'},
];
