import {useNavigation} from '@react-navigation/native';
import {Button, EmptyState, ListSkeleton} from '../../../design-system';
import {PlusIcon, ScanLineIcon, SearchXIcon, UsersIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {FirstSyncGate} from '../../sync-status/FirstSyncGate';

export function LeadListEmptyState({leadList: {totalCount, clearCriteria}}) {
  const navigation = useNavigation();
  const openLeadForm = () => navigation.navigate(ROUTES.leadForm);

  if (totalCount > 0) {
    return (
      <EmptyState
        icon={SearchXIcon}
        title="No leads match"
        message="Try another spelling or fewer filters."
        actionLabel="Show all leads"
        onAction={clearCriteria}>
        <Button variant="tonal" label="Add a lead" icon={PlusIcon} onPress={openLeadForm} />
      </EmptyState>
    );
  }
  return (
    <FirstSyncGate skeleton={<ListSkeleton label="Loading leads" />}>
      <EmptyState
        icon={UsersIcon}
        title="No leads yet – add one or scan a card"
        actionLabel="Add a lead"
        actionIcon={PlusIcon}
        onAction={openLeadForm}>
        <Button
          variant="tonal"
          label="Scan a card"
          icon={ScanLineIcon}
          onPress={() => navigation.navigate(ROUTES.cardScan)}
        />
      </EmptyState>
    </FirstSyncGate>
  );
}
