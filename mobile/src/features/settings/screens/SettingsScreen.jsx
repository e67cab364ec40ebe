import {useSelector} from 'react-redux';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {Icon, MenuRow, RowGroup, Screen, Section, SegmentedControl} from '../../../design-system';
import {
  ExternalLinkIcon,
  InfoIcon,
  KeyRoundIcon,
  LifeBuoyIcon,
  ShieldCheckIcon,
} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {SignOutRow} from '../../auth/components/SignOutRow';
import {useContactActions} from '../../contact/useContactActions';
import {useContactSupport} from '../../contact/useContactSupport';
import {useSaveAction} from '../../forms/useSaveAction';
import {selectOrganization} from '../../organization/organization';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {ProfileCard} from '../../team/ProfileCard';
import {saveColorScheme, selectColorScheme} from '../colorScheme';
import {AlertSettings} from '../components/AlertSettings';

const COLOR_SCHEME_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function SettingsScreen({navigation}) {
  const saveAction = useSaveAction();
  const contactSupport = useContactSupport();
  const {openLink} = useContactActions();
  const {environment} = useAdapters();
  const user = useSelector(selectCurrentUser);
  const colorScheme = useSelector(selectColorScheme);
  const {supportContact, privacyUrl} = useSelector(selectOrganization);

  return (
    <Screen title="Settings" width="narrow" onBack={navigation.goBack} banner={<SyncBanner />}>
      <ProfileCard user={user} />
      <AlertSettings />
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={COLOR_SCHEME_OPTIONS}
          value={colorScheme}
          onChange={value => saveAction(saveColorScheme(value))}
        />
      </Section>
      <Section title="Account">
        <RowGroup>
          <MenuRow
            icon={KeyRoundIcon}
            title="Change password"
            onPress={() => navigation.navigate(ROUTES.changePassword)}
          />
          <SignOutRow />
        </RowGroup>
      </Section>
      <Section title="Help and about">
        <RowGroup>
          <MenuRow
            icon={LifeBuoyIcon}
            tone="success"
            title="Contact support"
            subtitle={supportContact ?? 'Ask your administrator'}
            onPress={contactSupport ?? undefined}
          />
          {privacyUrl ? (
            <MenuRow
              icon={ShieldCheckIcon}
              tone="info"
              title="Privacy policy"
              hasChevron={false}
              trailing={<Icon icon={ExternalLinkIcon} size={18} />}
              onPress={() => openLink(privacyUrl)}
            />
          ) : null}
          <MenuRow icon={InfoIcon} tone="neutral" title="Version" value={environment.appVersion} />
        </RowGroup>
      </Section>
    </Screen>
  );
}
