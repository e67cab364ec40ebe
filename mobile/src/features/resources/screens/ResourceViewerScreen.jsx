import {WebPageScreen} from '../../storefront/components/WebPageScreen';
import {PdfResourceScreen} from '../components/PdfResourceScreen';

export function ResourceViewerScreen({navigation, route}) {
  const {resource} = route.params;

  return resource.kind === 'pdf' ? (
    <PdfResourceScreen resource={resource} onBack={navigation.goBack} />
  ) : (
    <WebPageScreen
      title={resource.title}
      subject="Page"
      url={resource.url}
      onClose={navigation.goBack}
    />
  );
}
