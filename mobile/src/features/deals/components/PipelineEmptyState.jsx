import {useNavigation} from '@react-navigation/native';
import {EmptyState} from '../../../design-system';
import {HandshakeIcon, SearchXIcon, TrophyIcon, UsersIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {FirstSyncGate} from '../../sync-status/FirstSyncGate';
import {PipelineSkeleton} from './PipelineSkeleton';

function EmptyViewState({pipeline: {hasDeals, criteria, updateCriteria}}) {
  const navigation = useNavigation();

  if (criteria.query || criteria.ownerId) {
    return (
      <EmptyState
        icon={SearchXIcon}
        title="No deals match"
        message="Try another spelling or fewer filters."
        actionLabel="Show all deals"
        onAction={() => updateCriteria({query: '', ownerId: null})}
      />
    );
  }
  if (criteria.view !== 'open') {
    return (
      <EmptyState
        icon={TrophyIcon}
        title={
          criteria.view === 'closed' ? 'No won or lost deals yet' : 'No deals won this month yet'
        }
        actionLabel="Show open deals"
        onAction={() => updateCriteria({view: 'open'})}
      />
    );
  }
  return (
    <EmptyState
      icon={HandshakeIcon}
      title={hasDeals ? 'No open deals' : 'No deals yet'}
      message="Convert a lead to start a deal."
      actionLabel="Go to leads"
      actionIcon={UsersIcon}
      onAction={() => navigation.navigate(ROUTES.leads)}
    />
  );
}

export function PipelineEmptyState({pipeline}) {
  return (
    <FirstSyncGate skeleton={<PipelineSkeleton />}>
      <EmptyViewState pipeline={pipeline} />
    </FirstSyncGate>
  );
}
