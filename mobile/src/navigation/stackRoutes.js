import {administrationRoutes} from '../features/administration/routes';
import {authRoutes} from '../features/auth/routes';
import {cardScanRoutes} from '../features/card-scan/routes';
import {catalogRoutes} from '../features/catalog/routes';
import {dealRoutes} from '../features/deals/routes';
import {enquiryQueueRoutes} from '../features/enquiries/routes';
import {estimateRoutes} from '../features/estimate/routes';
import {importExportRoutes} from '../features/import-export/routes';
import {leadDetailRoutes} from '../features/lead-detail/routes';
import {leadRoutes} from '../features/leads/routes';
import {notificationRoutes} from '../features/notifications/routes';
import {pendingChangeRoutes} from '../features/pending-changes/routes';
import {proposalRoutes} from '../features/proposals/routes';
import {recentlyDeletedRoutes} from '../features/recently-deleted/routes';
import {reportRoutes} from '../features/reports/routes';
import {requestRoutes} from '../features/requests/routes';
import {resourceRoutes} from '../features/resources/routes';
import {searchRoutes} from '../features/search/routes';
import {settingsRoutes} from '../features/settings/routes';
import {storefrontRoutes} from '../features/storefront/routes';
import {surveyRoutes} from '../features/survey/routes';

/**
 * The screens that open above the tabs, as `{name, component, access, options?}`.
 * `access` is 'member' (signed in), 'visitor' (signed out) or 'public' (both).
 */
export const STACK_ROUTES = [
  ...authRoutes,
  ...leadRoutes,
  ...leadDetailRoutes,
  ...pendingChangeRoutes,
  ...dealRoutes,
  ...searchRoutes,
  ...cardScanRoutes,
  ...notificationRoutes,
  ...settingsRoutes,
  ...reportRoutes,
  ...enquiryQueueRoutes,
  ...catalogRoutes,
  ...requestRoutes,
  ...resourceRoutes,
  ...storefrontRoutes,
  ...administrationRoutes,
  ...recentlyDeletedRoutes,
  ...estimateRoutes,
  ...surveyRoutes,
  ...proposalRoutes,
  ...importExportRoutes,
];
