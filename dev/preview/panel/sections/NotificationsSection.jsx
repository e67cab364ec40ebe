import {useSyncExternalStore} from 'react';
import {PermissionControl} from '../PermissionControl.jsx';
import {ScriptedAlerts} from './ScriptedAlerts.jsx';

/** Stands for the system's notification shade. */
export function NotificationsSection({adapters: {localNotifications, pushService}}) {
  const {subscribe, listDisplayed, press} = localNotifications;
  const notifications = useSyncExternalStore(subscribe, listDisplayed);

  return (
    <>
      <PermissionControl label="Notification permission" adapter={localNotifications} />
      <ScriptedAlerts pushService={pushService} />
      {notifications.map(({id, title, body, hasCallAction}) => (
        <div key={id} className="row notification">
          <button type="button" onClick={() => press(id, 'open')}>
            <strong>{title}</strong>
            {body}
          </button>
          {hasCallAction ? (
            <button type="button" onClick={() => press(id, 'call')}>
              Call
            </button>
          ) : null}
        </div>
      ))}
    </>
  );
}
