import {isManager} from '@sunward/domain';
import {format} from 'date-fns';
import {useSelector} from 'react-redux';
import {IconButton, Screen, Stack, useLayout} from '../../../design-system';
import {BellIcon, SearchIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {useCurrentTime} from '../../../utils/useCurrentTime';
import {WaitingEnquiriesCard} from '../../enquiries/WaitingEnquiriesCard';
import {selectUnreadCount} from '../../notifications/notificationSelectors';
import {FirstSyncGate} from '../../sync-status/FirstSyncGate';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {useSyncRefresh} from '../../sync-status/useSyncRefresh';
import {DashboardColumns} from '../components/DashboardColumns';
import {DashboardSkeleton} from '../components/DashboardSkeleton';
import {DashboardTiles} from '../components/DashboardTiles';
import {PipelineHero} from '../components/PipelineHero';
import {StageValueSection} from '../components/StageValueSection';
import {TodayList} from '../components/TodayList';
import {useDashboardFigures} from '../useDashboardFigures';

function getGreeting(now) {
  if (now.getHours() < 12) return 'Good morning';
  return now.getHours() < 18 ? 'Good afternoon' : 'Good evening';
}

export function DashboardScreen({navigation}) {
  const {isTablet, isLargeText} = useLayout();
  const hasTwoColumns = isTablet && !isLargeText;
  const now = useCurrentTime();
  const user = useSelector(selectCurrentUser);
  const unreadCount = useSelector(selectUnreadCount);
  const figures = useDashboardFigures(now);
  const refreshProps = useSyncRefresh();

  function openList(routeName, quickFilter) {
    // `openedAt` tells the list to apply the filter again, even if it is the same as last time.
    navigation.navigate(routeName, {quickFilter, openedAt: Date.now()});
  }

  return (
    <Screen
      eyebrow={format(now, 'EEEE d MMMM')}
      title={`${getGreeting(now)}, ${user.name.split(' ')[0]}`}
      banner={<SyncBanner />}
      actions={
        <>
          <IconButton
            icon={SearchIcon}
            label="Search"
            onPress={() => navigation.navigate(ROUTES.search)}
          />
          <IconButton
            icon={BellIcon}
            label="Notifications"
            badgeCount={unreadCount}
            onPress={() => navigation.navigate(ROUTES.notifications)}
          />
        </>
      }
      {...refreshProps}>
      <FirstSyncGate skeleton={<DashboardSkeleton />}>
        <DashboardColumns>
          <Stack>
            <PipelineHero
              pipeline={figures.pipeline}
              systemSizeKw={figures.openSystemSizeKw}
              onPress={() => openList(ROUTES.deals, 'open')}
            />
            {isManager(user) ? <WaitingEnquiriesCard now={now} /> : null}
            <DashboardTiles figures={figures} onOpenList={openList} />
            {hasTwoColumns ? <StageValueSection pipeline={figures.pipeline} /> : null}
          </Stack>
          <TodayList
            leads={figures.followUpLeads}
            hasLeads={figures.hasLeads}
            now={now}
            onSeeAll={() => openList(ROUTES.leads, 'today')}
          />
        </DashboardColumns>
      </FirstSyncGate>
    </Screen>
  );
}
