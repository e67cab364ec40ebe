import {ROUTES} from '../../navigation/routeNames';
import {SignInScreen} from './screens/SignInScreen';

export const authRoutes = [{name: ROUTES.signIn, component: SignInScreen, access: 'visitor'}];
