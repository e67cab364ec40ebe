import {useSelector} from 'react-redux';
import {HeroCard, Screen, Stack, Text} from '../../../design-system';
import {
  BookOpenIcon,
  BuildingIcon,
  SolarPanelIcon,
  SunIcon,
  UsersIcon,
} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {joinDetails} from '../../../utils/formatText';
import {MenuSection} from '../../more/MenuSection';
import {selectOrganization} from '../../organization/organization';
import {ConnectionBanner} from '../../sync-status/ConnectionBanner';

const ROWS_BY_SECTION = {
  Company: [
    {
      title: 'People',
      subtitle: 'Roles, teams and password codes',
      icon: UsersIcon,
      route: ROUTES.people,
    },
    {
      title: 'Organisation',
      subtitle: 'Name, region, currency and links',
      icon: BuildingIcon,
      route: ROUTES.organizationForm,
    },
  ],
  'What you sell': [
    {
      title: 'Products',
      subtitle: 'Images, specs, videos and prices',
      icon: SolarPanelIcon,
      tone: 'info',
      route: ROUTES.catalogAdministration,
    },
    {
      title: 'Resources',
      subtitle: 'Datasheets, guides and links',
      icon: BookOpenIcon,
      tone: 'info',
      route: ROUTES.resourceAdministration,
    },
    {
      title: 'Solar settings',
      subtitle: 'Defaults for estimates and proposals',
      icon: SunIcon,
      tone: 'warning',
      route: ROUTES.solarSettings,
    },
  ],
};

export function AdministrationScreen({navigation}) {
  const {name, region, currency} = useSelector(selectOrganization);

  return (
    <Screen
      title="Administration"
      width="narrow"
      onBack={navigation.goBack}
      banner={<ConnectionBanner />}>
      <HeroCard sunPosition="center">
        <Stack gap="xxs">
          <Text variant="secondary" color="onHeroSecondary">
            Your organisation
          </Text>
          <Text variant="titleSmall" color="onHero">
            {name}
          </Text>
          <Text variant="secondary" color="onHeroSecondary">
            {joinDetails(`Region ${region}`, `Prices in ${currency}`)}
          </Text>
        </Stack>
      </HeroCard>
      {Object.entries(ROWS_BY_SECTION).map(([title, rows]) => (
        <MenuSection key={title} title={title} rows={rows} />
      ))}
      <Text variant="secondary" align="center">
        Changes here need a connection, and apply to everyone.
      </Text>
    </Screen>
  );
}
