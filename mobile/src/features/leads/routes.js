import {ROUTES} from '../../navigation/routeNames';
import {LeadEditorScreen} from './screens/LeadEditorScreen';

export const leadRoutes = [{name: ROUTES.leadForm, component: LeadEditorScreen, access: 'member'}];
