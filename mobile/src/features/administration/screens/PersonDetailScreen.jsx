import {PersonDetail} from '../components/PersonDetail';

export function PersonDetailScreen({navigation, route}) {
  return <PersonDetail userId={route.params.userId} onBack={navigation.goBack} />;
}
