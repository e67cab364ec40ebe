import {groupResources, RESOURCE_GROUP_LABELS, RESOURCE_KIND_LABELS} from '@sunward/domain';
import {ConfirmationSheet} from '../../../design-system';
import {BookOpenIcon, GlobeIcon, LockIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {joinDetails} from '../../../utils/formatText';
import {useResources} from '../../resources/api';
import {useDeleteResourceMutation} from '../catalogApi';
import {CatalogItemRow} from '../components/CatalogItemRow';
import {CatalogListScreen} from '../components/CatalogListScreen';
import {useRemoval} from '../useRemoval';

function filterResources(resources, query) {
  return groupResources(resources, query).flatMap(section => section.resources);
}

export function ResourceAdministrationScreen({navigation}) {
  const resourcesQuery = useResources();
  const {requestRemoval, confirmationProps} = useRemoval(
    useDeleteResourceMutation(),
    'It leaves Resources for everyone. This cannot be undone.',
  );

  return (
    <CatalogListScreen
      title="Resources"
      noun="resource"
      query={resourcesQuery}
      emptyIcon={BookOpenIcon}
      emptyMessage="Share datasheets, videos and links with visitors, or with your team alone."
      filterItems={filterResources}
      renderItem={({item: resource}) => (
        <CatalogItemRow
          icon={resource.public ? GlobeIcon : LockIcon}
          tone={resource.public ? 'success' : 'warning'}
          title={resource.title}
          subtitle={joinDetails(
            resource.public ? 'Public' : 'Team only',
            RESOURCE_GROUP_LABELS[resource.group],
            RESOURCE_KIND_LABELS[resource.kind],
          )}
          onPress={() => navigation.navigate(ROUTES.resourceForm, {resource})}
          onRemove={() => requestRemoval({id: resource.id, name: resource.title})}
        />
      )}
      onAdd={() => navigation.navigate(ROUTES.resourceForm)}>
      <ConfirmationSheet {...confirmationProps} />
    </CatalogListScreen>
  );
}
