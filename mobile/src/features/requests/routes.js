import {ROUTES} from '../../navigation/routeNames';
import {MyRequestsScreen} from './screens/MyRequestsScreen';
import {RequestConfirmationScreen} from './screens/RequestConfirmationScreen';

export const requestRoutes = [
  {name: ROUTES.enquiryConfirmation, component: RequestConfirmationScreen, access: 'public'},
  {name: ROUTES.myRequests, component: MyRequestsScreen, access: 'public'},
];
