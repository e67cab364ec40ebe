import {useSyncExternalStore} from 'react';
import {PermissionControl} from '../PermissionControl.jsx';
import {SegmentedControl} from '../SegmentedControl.jsx';

const OPEN_OPTION = {value: 'open', label: 'Open'};
const CALL_OPTION = {value: 'call', label: 'Call'};

/** Stands in for the system's notification tray. */
export function NotificationsSection({adapters: {localNotifications}}) {
  const {subscribe, listDisplayed, press} = localNotifications;
  const notifications = useSyncExternalStore(subscribe, listDisplayed);

  return (
    <>
      <PermissionControl label="Notification permission" adapter={localNotifications} />
      {notifications.map(({id, title, body, hasCallAction}) => (
        <div key={id}>
          <strong>{title}</strong>
          <p>{body}</p>
          <SegmentedControl
            label={title}
            options={hasCallAction ? [OPEN_OPTION, CALL_OPTION] : [OPEN_OPTION]}
            onChange={action => press(id, action)}
          />
        </div>
      ))}
    </>
  );
}
