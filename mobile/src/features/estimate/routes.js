import {ROUTES} from '../../navigation/routeNames';
import {SavingsEstimateScreen} from './screens/SavingsEstimateScreen';
import {SolarSettingsScreen} from './screens/SolarSettingsScreen';

export const estimateRoutes = [
  {name: ROUTES.savingsEstimate, component: SavingsEstimateScreen, access: 'public'},
  {name: ROUTES.solarSettings, component: SolarSettingsScreen, access: 'member'},
];
