import {ROUTES} from '../../navigation/routeNames';
import {ChangePasswordScreen} from './screens/ChangePasswordScreen';
import {SettingsScreen} from './screens/SettingsScreen';

export const settingsRoutes = [
  {name: ROUTES.settings, component: SettingsScreen, access: 'member'},
  {name: ROUTES.changePassword, component: ChangePasswordScreen, access: 'member'},
];
