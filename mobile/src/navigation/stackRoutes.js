import {authRoutes} from '../features/auth/routes';
import {cardScanRoutes} from '../features/card-scan/routes';
import {dealRoutes} from '../features/deals/routes';
import {leadRoutes} from '../features/leads/routes';
import {pendingChangeRoutes} from '../features/pending-changes/routes';
import {searchRoutes} from '../features/search/routes';

/**
 * The screens that open above the tabs, as `{name, component, access, options?}`.
 * `access` is 'member' (signed in), 'visitor' (signed out) or 'public' (both).
 */
export const STACK_ROUTES = [
  ...authRoutes,
  ...leadRoutes,
  ...pendingChangeRoutes,
  ...dealRoutes,
  ...searchRoutes,
  ...cardScanRoutes,
];
