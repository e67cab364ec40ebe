import {useSelector} from 'react-redux';
import {Grid, RowGroup, Screen, useLayout} from '../../../design-system';
import {selectProblemCount, selectUnsentCount} from '../../../sync/outboxSelectors';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {SignOutRow} from '../../auth/components/SignOutRow';
import {selectUnreadCount} from '../../notifications/notificationSelectors';
import {selectOrganization} from '../../organization/organization';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {ProfileCard} from '../../team/ProfileCard';
import {MenuSection} from '../MenuSection';
import {listMenuSections} from '../menuSections';

export function MoreScreen() {
  const user = useSelector(selectCurrentUser);
  const organization = useSelector(selectOrganization);
  const unreadCount = useSelector(selectUnreadCount);
  const unsentCount = useSelector(selectUnsentCount);
  const problemCount = useSelector(selectProblemCount);
  const {isTablet} = useLayout();
  const [sales, records, account] = listMenuSections({
    user,
    organization,
    unreadCount,
    unsentCount,
    problemCount,
  });

  return (
    <Screen title="More" subtitle={organization.name} banner={<SyncBanner />}>
      <ProfileCard user={user} />
      <Grid columnCount={isTablet ? 2 : 1}>
        <MenuSection {...sales} />
        <MenuSection {...records} />
      </Grid>
      <MenuSection {...account} />
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
