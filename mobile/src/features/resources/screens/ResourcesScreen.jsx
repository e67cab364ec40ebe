import {groupResources, RESOURCE_GROUP_LABELS} from '@sunward/domain';
import {useState} from 'react';
import {
  EmptyState,
  Grid,
  RowGroup,
  Screen,
  SearchField,
  Section,
  useLayout,
} from '../../../design-system';
import {BookOpenIcon, SearchXIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {AskQuestionButton} from '../../catalog/components/AskQuestionButton';
import {SignInButton} from '../../catalog/components/SignInButton';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
import {StoredResultBanner} from '../../sync-status/StoredResultBanner';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {useResources} from '../api';
import {ResourceRow} from '../components/ResourceRow';
import {ResourcesSkeleton} from '../components/ResourcesSkeleton';

function renderSection({group, resources}) {
  return (
    <Section key={group} title={RESOURCE_GROUP_LABELS[group]}>
      <RowGroup>
        {resources.map(resource => (
          <ResourceRow key={resource.id} resource={resource} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** A visitor's tab, and a screen above the tabs for a signed-in user. */
export function ResourcesScreen({navigation, route}) {
  const {isTablet} = useLayout();
  const resourceQuery = useResources();
  const {data: resources, refetch} = resourceQuery;
  const refreshProps = useQueryRefresh(refetch);
  const [query, setQuery] = useState('');

  function renderContent() {
    if (!resources) {
      return (
        <QueryPlaceholder
          subject="the resources"
          query={resourceQuery}
          skeleton={<ResourcesSkeleton />}
        />
      );
    }
    if (resources.length === 0) {
      return (
        <EmptyState
          icon={BookOpenIcon}
          title="No resources yet"
          message="Datasheets, guides and videos will appear here.">
          <AskQuestionButton variant="primary" />
        </EmptyState>
      );
    }
    const sections = groupResources(resources, query);
    if (sections.length === 0) {
      return (
        <EmptyState
          icon={SearchXIcon}
          title="No matching resources"
          message="Try a product name or a shorter word."
          actionLabel="Show all resources"
          onAction={() => setQuery('')}
        />
      );
    }
    return <Grid columnCount={isTablet ? sections.length : 1}>{sections.map(renderSection)}</Grid>;
  }

  return (
    <Screen
      title="Resources"
      width="full"
      onBack={route.name === ROUTES.resources ? navigation.goBack : undefined}
      actions={<SignInButton />}
      banner={<StoredResultBanner query={resourceQuery} />}
      toolbar={
        resources?.length > 0 ? (
          <SearchField placeholder="Search resources" value={query} onChangeText={setQuery} />
        ) : null
      }
      {...refreshProps}>
      {renderContent()}
    </Screen>
  );
}
