import {ROUTES} from '../../navigation/routeNames';
import {EnquiriesScreen} from './screens/EnquiriesScreen';
import {EnquiryDetailScreen} from './screens/EnquiryDetailScreen';

export const enquiryQueueRoutes = [
  {name: ROUTES.enquiries, component: EnquiriesScreen, access: 'member'},
  {name: ROUTES.enquiryDetail, component: EnquiryDetailScreen, access: 'member'},
];
