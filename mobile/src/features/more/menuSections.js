import {isManager} from '@sunward/domain';
import {
  BellIcon,
  BookOpenIcon,
  ChartColumnIcon,
  ArchiveRestoreIcon,
  FileSpreadsheetIcon,
  InboxIcon,
  RefreshCwIcon,
  SettingsIcon,
  ShieldCheckIcon,
  ShoppingBagIcon,
} from '../../design-system/icons';
import {ROUTES} from '../../navigation/routeNames';

/** Returns the rows of the More screen that `user` may open, in sections. */
export function listMenuSections({user, organization, unreadCount, unsentCount, problemCount}) {
  const sections = {
    Sales: [
      {title: 'Reports', icon: ChartColumnIcon, route: ROUTES.reports},
      isManager(user) && {title: 'Enquiries', icon: InboxIcon, route: ROUTES.enquiries},
      {title: 'Resources', icon: BookOpenIcon, route: ROUTES.resources},
      organization.storeUrl && {title: 'Store', icon: ShoppingBagIcon, route: ROUTES.store},
    ],
    Records: [
      {
        title: 'Notifications',
        icon: BellIcon,
        tone: 'info',
        route: ROUTES.notifications,
        count: unreadCount,
      },
      {
        title: 'Pending changes',
        icon: RefreshCwIcon,
        tone: 'info',
        route: ROUTES.pendingChanges,
        count: unsentCount,
        countTone: problemCount > 0 ? 'error' : 'neutral',
      },
      isManager(user) && {
        title: 'Import and export',
        icon: FileSpreadsheetIcon,
        tone: 'info',
        route: ROUTES.importExport,
      },
      {
        title: 'Recently deleted',
        icon: ArchiveRestoreIcon,
        tone: 'info',
        route: ROUTES.recentlyDeleted,
      },
    ],
    Account: [
      user.isAdmin && {
        title: 'Administration',
        icon: ShieldCheckIcon,
        tone: 'neutral',
        route: ROUTES.administration,
      },
      {title: 'Settings', icon: SettingsIcon, tone: 'neutral', route: ROUTES.settings},
    ],
  };
  return Object.entries(sections).map(([title, rows]) => ({title, rows: rows.filter(Boolean)}));
}
