import {authRoutes} from '../features/auth/routes';
import {leadRoutes} from '../features/leads/routes';
import {pendingChangeRoutes} from '../features/pending-changes/routes';

/**
 * The screens that open above the tabs, as `{name, component, access, options?}`.
 * `access` is 'member' (signed in), 'visitor' (signed out) or 'public' (both).
 */
export const STACK_ROUTES = [...authRoutes, ...leadRoutes, ...pendingChangeRoutes];
