import {EnquiryDetail} from '../components/EnquiryDetail';

export function EnquiryDetailScreen({navigation, route}) {
  const {enquiryId} = route.params;
  return <EnquiryDetail key={enquiryId} enquiryId={enquiryId} onBack={navigation.goBack} />;
}
