import {ROUTES} from '../../navigation/routeNames';
import {EnquiryFormScreen} from './screens/EnquiryFormScreen';
import {ProductDetailScreen} from './screens/ProductDetailScreen';

export const catalogRoutes = [
  {name: ROUTES.productDetail, component: ProductDetailScreen, access: 'public'},
  {name: ROUTES.enquiryForm, component: EnquiryFormScreen, access: 'public'},
];
