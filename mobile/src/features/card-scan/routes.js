import {ROUTES} from '../../navigation/routeNames';
import {CardReviewScreen} from './screens/CardReviewScreen';
import {CardScanScreen} from './screens/CardScanScreen';

export const cardScanRoutes = [
  {name: ROUTES.cardScan, component: CardScanScreen, access: 'member'},
  {name: ROUTES.cardReview, component: CardReviewScreen, access: 'member'},
];
