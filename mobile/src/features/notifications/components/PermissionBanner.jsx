import {useAdapters} from '../../../adapters/AdaptersContext';
import {Banner} from '../../../design-system';
import {AlarmClockIcon, BellOffIcon} from '../../../design-system/icons';
import {logError} from '../../../utils/logError';
import {useSystemPermissions} from '../useSystemPermissions';

/** Links to the system's settings while they block alerts or delay reminders. */
export function PermissionBanner() {
  const {localNotifications} = useAdapters();
  const {status, canScheduleExactAlarms, refreshPermissions} = useSystemPermissions();

  function changePermission(askSystem) {
    askSystem()
      .then(refreshPermissions)
      .catch(error => logError('open the notification settings', error));
  }

  if (status !== 'granted') {
    // iOS lists the app's notification settings only after its first prompt.
    const canPrompt = status === 'undetermined';
    const {requestPermission, openSettings} = localNotifications;
    return (
      <Banner
        tone="warning"
        icon={BellOffIcon}
        title="Notifications are off"
        message="You will miss new leads and follow-up reminders."
        actionLabel={canPrompt ? 'Turn on' : 'Open settings'}
        onAction={() => changePermission(canPrompt ? requestPermission : openSettings)}
      />
    );
  }
  if (canScheduleExactAlarms) return null;
  return (
    <Banner
      tone="info"
      icon={AlarmClockIcon}
      title="Reminders may be late"
      message="Allow alarms so that they arrive on time."
      actionLabel="Allow alarms"
      onAction={() => changePermission(localNotifications.openExactAlarmSettings)}
    />
  );
}
