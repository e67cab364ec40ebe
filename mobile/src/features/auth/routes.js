import {ROUTES} from '../../navigation/routeNames';
import {SetPasswordScreen} from './screens/SetPasswordScreen';
import {SignInScreen} from './screens/SignInScreen';

export const authRoutes = [
  {name: ROUTES.signIn, component: SignInScreen, access: 'visitor'},
  {name: ROUTES.setPassword, component: SetPasswordScreen, access: 'visitor'},
];
