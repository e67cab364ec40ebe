import {useNavigation} from '@react-navigation/native';
import {Button, EmptyState, ListSkeleton} from '../../../design-system';
import {PlusIcon, ScanLineIcon, SearchXIcon, UsersIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {FirstSyncGate} from '../../sync-status/FirstSyncGate';

export function LeadListEmptyState({leadList: {totalCount, clearCriteria}}) {
  const navigation = useNavigation();

  if (totalCount > 0) {
    return (
      <EmptyState
        icon={SearchXIcon}
        title="No leads match"
        message="Try another spelling or fewer filters."
        actionLabel="Show all leads"
        onAction={clearCriteria}
      />
    );
  }
  return (
    <FirstSyncGate skeleton={<ListSkeleton label="Loading leads" />}>
      <EmptyState
        icon={UsersIcon}
        title="No leads yet – add one or scan a card"
        actionLabel="Add a lead"
        actionIcon={PlusIcon}
        onAction={() => navigation.navigate(ROUTES.leadForm)}>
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
