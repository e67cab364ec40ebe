import {useAdapters} from '../../adapters/AdaptersContext';
import {Button, EmptyState, Screen} from '../../design-system';
import {CameraIcon, CameraOffIcon, SettingsIcon} from '../../design-system/icons';
import {logError} from '../../utils/logError';

/** Says why there is no viewfinder. `status` is 'undetermined', 'denied', 'unavailable' or 'failed'. */
export function CameraNotice({status, title, reason, fallback, onRequestAccess, onRetry, onClose}) {
  const {links} = useAdapters();
  const noticesByStatus = {
    undetermined: {
      icon: CameraIcon,
      title: 'Use your camera',
      message: reason,
      actionLabel: 'Allow camera',
      onAction: onRequestAccess,
    },
    denied: {
      icon: CameraOffIcon,
      tone: 'warning',
      title: 'Camera access is off',
      message: `${reason} You can turn it on in Settings.`,
      actionLabel: 'Open settings',
      actionIcon: SettingsIcon,
      onAction: () => links.openSettings().catch(error => logError('open the settings', error)),
    },
    unavailable: {
      icon: CameraOffIcon,
      tone: 'neutral',
      title: 'No camera found',
      message: 'Sunward cannot take photos on this device.',
    },
    failed: {
      icon: CameraOffIcon,
      tone: 'error',
      title: 'The camera stopped',
      message: 'Another app may be using it.',
      actionLabel: 'Try again',
      onAction: onRetry,
    },
  };

  return (
    <Screen width="narrow" title={title} onBack={onClose}>
      <EmptyState {...noticesByStatus[status]}>
        {fallback ? (
          <Button variant="tonal" label={fallback.label} onPress={fallback.onPress} />
        ) : null}
      </EmptyState>
    </Screen>
  );
}
