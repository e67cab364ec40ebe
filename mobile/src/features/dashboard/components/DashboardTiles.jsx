import {Grid, MetricTile} from '../../../design-system';
import {
  AlarmClockIcon,
  CalendarClockIcon,
  TrophyIcon,
  UserPlusIcon,
} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';

export function DashboardTiles({figures, onOpenList}) {
  return (
    <Grid>
      <MetricTile
        icon={UserPlusIcon}
        tone="primary"
        label="New leads today"
        value={figures.newTodayCount}
        onPress={() => onOpenList(ROUTES.leads, 'newToday')}
      />
      <MetricTile
        icon={TrophyIcon}
        tone="success"
        label="Deals won this month"
        value={figures.wonThisMonthCount}
        onPress={() => onOpenList(ROUTES.deals, 'wonThisMonth')}
      />
      <MetricTile
        icon={CalendarClockIcon}
        tone="warning"
        label="Follow-ups due today"
        value={figures.dueTodayCount}
        onPress={() => onOpenList(ROUTES.leads, 'dueToday')}
      />
      <MetricTile
        icon={AlarmClockIcon}
        tone="error"
        label="Follow-ups overdue"
        value={figures.overdueCount}
        onPress={() => onOpenList(ROUTES.leads, 'overdue')}
      />
    </Grid>
  );
}
