import {ConnectionSection} from './sections/ConnectionSection.jsx';
import {DeviceSection} from './sections/DeviceSection.jsx';
import {LinksSection} from './sections/LinksSection.jsx';
import {LoginsSection} from './sections/LoginsSection.jsx';

/** Each `Section` receives `{adapters, settings, onChangeSettings}`. */
export const PANEL_SECTIONS = [
  {title: 'Test logins', Section: LoginsSection},
  {title: 'Connection', Section: ConnectionSection},
  {title: 'Device', Section: DeviceSection},
  {title: 'Last opened link', Section: LinksSection},
];
