import {useSelector} from 'react-redux';
import {MenuRow, RowGroup, Screen, Section} from '../../../design-system';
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
  const sections = listMenuSections({user, organization, unreadCount, unsentCount, problemCount});

  return (
    <Screen title="More" subtitle={organization.name} width="narrow" banner={<SyncBanner />}>
      <ProfileCard user={user} />
      {sections.map(({title, rows}) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map(({route, ...rowProps}) => (
              <MenuRow key={route} onPress={() => navigation.navigate(route)} {...rowProps} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
