import {ROUTES} from '../../navigation/routeNames';
import {ResourcesScreen} from './screens/ResourcesScreen';
import {ResourceViewerScreen} from './screens/ResourceViewerScreen';
import {VideoPlayerScreen} from './screens/VideoPlayerScreen';

export const resourceRoutes = [
  {name: ROUTES.resources, component: ResourcesScreen, access: 'member'},
  {name: ROUTES.resourceViewer, component: ResourceViewerScreen, access: 'public'},
  {
    name: ROUTES.videoPlayer,
    component: VideoPlayerScreen,
    access: 'public',
    options: {animation: 'fade'},
  },
];
