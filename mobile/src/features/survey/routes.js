import {ROUTES} from '../../navigation/routeNames';
import {SitePhotoCaptureScreen} from './screens/SitePhotoCaptureScreen';
import {SiteSurveyScreen} from './screens/SiteSurveyScreen';

export const surveyRoutes = [
  {name: ROUTES.siteSurvey, component: SiteSurveyScreen, access: 'member'},
  {name: ROUTES.sitePhotoCapture, component: SitePhotoCaptureScreen, access: 'member'},
];
