import {VideoScreen} from '../components/VideoScreen';

export function VideoPlayerScreen({navigation, route}) {
  const {title, url} = route.params;
  return <VideoScreen title={title} url={url} onClose={navigation.goBack} />;
}
