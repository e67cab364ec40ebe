import {createSelector} from '@reduxjs/toolkit';
import {
  BookOpenIcon,
  HandshakeIcon,
  LayoutGridIcon,
  MenuIcon,
  ShoppingBagIcon,
  SolarPanelIcon,
  UsersIcon,
} from '../design-system/icons';
import {CatalogScreen} from '../features/catalog/screens/CatalogScreen';
import {DashboardScreen} from '../features/dashboard/screens/DashboardScreen';
import {PipelineScreen} from '../features/deals/screens/PipelineScreen';
import {LeadsScreen} from '../features/lead-list/screens/LeadsScreen';
import {MoreScreen} from '../features/more/screens/MoreScreen';
import {
  selectIsOrganizationLoaded,
  selectOrganization,
} from '../features/organization/organization';
import {ResourcesScreen} from '../features/resources/screens/ResourcesScreen';
import {StoreScreen} from '../features/storefront/screens/StoreScreen';
import {selectIsSignedIn} from '../sync/sessionSlice';
import {ROUTES} from './routeNames';

const CATALOG_TAB = {
  name: ROUTES.catalog,
  label: 'Catalog',
  icon: SolarPanelIcon,
  component: CatalogScreen,
};

const MEMBER_TABS = [
  {name: ROUTES.dashboard, label: 'Dashboard', icon: LayoutGridIcon, component: DashboardScreen},
  {name: ROUTES.leads, label: 'Leads', icon: UsersIcon, component: LeadsScreen},
  {name: ROUTES.deals, label: 'Deals', icon: HandshakeIcon, component: PipelineScreen},
  CATALOG_TAB,
  {name: ROUTES.more, label: 'More', icon: MenuIcon, component: MoreScreen},
];

const VISITOR_TABS = [
  CATALOG_TAB,
  {name: ROUTES.storeTab, label: 'Store', icon: ShoppingBagIcon, component: StoreScreen},
  {name: ROUTES.resourcesTab, label: 'Resources', icon: BookOpenIcon, component: ResourcesScreen},
];

/** The tabs to show. A visitor has the Store tab unless the organisation is known to have no store. */
export const selectTabs = createSelector(
  [selectIsSignedIn, selectIsOrganizationLoaded, selectOrganization],
  (isSignedIn, isOrganizationLoaded, {storeUrl}) => {
    if (isSignedIn) return MEMBER_TABS;
    const hasNoStore = isOrganizationLoaded && !storeUrl;
    return VISITOR_TABS.filter(({name}) => !(hasNoStore && name === ROUTES.storeTab));
  },
);
