import {useSelector} from 'react-redux';
import {Button, HeroCard, Row, Screen, Section, Stack, Text} from '../../../design-system';
import {UploadIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectIsOffline} from '../../../sync/connectionSlice';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {useRecentImports} from '../api';
import {ExportRows} from '../components/ExportRows';
import {ImportBanner} from '../components/ImportBanner';
import {RecentImports} from '../components/RecentImports';

export function ImportExportScreen({navigation}) {
  const isOffline = useSelector(selectIsOffline);
  const query = useRecentImports();
  const refreshProps = useQueryRefresh(query.refetch);
  const openImport = importId => navigation.navigate(ROUTES.leadImport, {importId});

  return (
    <Screen
      title="Import and export"
      width="narrow"
      onBack={navigation.goBack}
      banner={<ImportBanner />}
      {...refreshProps}>
      <HeroCard sunPosition="center">
        <Stack>
          <Stack gap="xs">
            <Text variant="titleSmall" color="onHero">
              Bring your leads along
            </Text>
            <Text variant="secondary" color="onHeroSecondary">
              From a spreadsheet, HubSpot, Pipedrive, Zoho or Google Contacts.
            </Text>
          </Stack>
          <Row>
            <Button
              variant={isOffline ? 'surface' : 'accent'}
              size="small"
              icon={UploadIcon}
              label="Import leads"
              isDisabled={isOffline}
              onPress={() => openImport(null)}
            />
          </Row>
        </Stack>
      </HeroCard>
      <Section title="Export">
        <ExportRows isDisabled={isOffline} />
      </Section>
      <Section title="Recent imports">
        <RecentImports query={query} onOpen={openImport} />
      </Section>
    </Screen>
  );
}
