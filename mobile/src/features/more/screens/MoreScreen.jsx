import {useSelector} from 'react-redux';
import {Grid, MenuRow, RowGroup, Screen, Section, useLayout} from '../../../design-system';
import {selectProblemCount, selectUnsentCount} from '../../../sync/outboxSelectors';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {SignOutRow} from '../../auth/components/SignOutRow';
import {selectUnreadCount} from '../../notifications/notificationSelectors';
import {selectOrganization} from '../../organization/organization';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {ProfileCard} from '../../team/ProfileCard';
import {listMenuSections} from '../menuSections';

export function MoreScreen({navigation}) {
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

  function renderSection({title, rows}) {
    return (
      <Section title={title}>
        <RowGroup>
          {rows.map(({route, ...rowProps}) => (
            <MenuRow key={route} onPress={() => navigation.navigate(route)} {...rowProps} />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Screen title="More" subtitle={organization.name} banner={<SyncBanner />}>
      <ProfileCard user={user} />
      <Grid columnCount={isTablet ? 2 : 1}>
        {renderSection(sales)}
        {renderSection(records)}
      </Grid>
      {renderSection(account)}
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
