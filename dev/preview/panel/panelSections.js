import {CameraSection} from './sections/CameraSection.jsx';
import {ConnectionSection} from './sections/ConnectionSection.jsx';
import {DeviceSection} from './sections/DeviceSection.jsx';
import {LinksSection} from './sections/LinksSection.jsx';
import {LoginsSection} from './sections/LoginsSection.jsx';
import {NotificationsSection} from './sections/NotificationsSection.jsx';

/** Each `Section` receives `{adapters, settings, onChangeSettings}`. */
export const PANEL_SECTIONS = [
  {title: 'Test logins', Section: LoginsSection},
  {title: 'Connection', Section: ConnectionSection},
  {title: 'Device', Section: DeviceSection},
  {title: 'Camera', Section: CameraSection},
  {title: 'Notifications', Section: NotificationsSection},
  {title: 'Last opened link', Section: LinksSection},
];
