import {EmptyState, Screen} from '../../../design-system';
import {SearchXIcon} from '../../../design-system/icons';
import {WebPageScreen} from '../../storefront/components/WebPageScreen';
import {useResources} from '../api';
import {PdfResourceScreen} from '../components/PdfResourceScreen';
import {VideoScreen} from '../components/VideoScreen';

/** Follows the refreshed list, in which an administrator may have replaced or withdrawn the item. */
export function ResourceViewerScreen({navigation, route}) {
  const {resource: openedResource} = route.params;
  const {data: resources = [openedResource]} = useResources();
  const resource = resources.find(({id}) => id === openedResource.id);

  if (!resource) {
    return (
      <Screen title={openedResource.title} onBack={navigation.goBack}>
        <EmptyState
          icon={SearchXIcon}
          title="This resource is no longer available"
          message="It was removed or is now for our team only."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  const {title, kind, url} = resource;
  if (kind === 'pdf') {
    return <PdfResourceScreen key={url} resource={resource} onBack={navigation.goBack} />;
  }
  if (kind === 'video') {
    return <VideoScreen key={url} title={title} url={url} onClose={navigation.goBack} />;
  }
  return (
    <WebPageScreen key={url} title={title} subject="Page" url={url} onClose={navigation.goBack} />
  );
}
