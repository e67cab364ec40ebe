import {Banner} from '../../design-system';
import {WifiOffIcon} from '../../design-system/icons';

/** The Offline banner. `message` says what being offline means on this screen. */
export function OfflineNotice({message, onPress}) {
  return (
    <Banner
      tone="warning"
      isCompact
      icon={WifiOffIcon}
      title="Offline"
      message={message}
      onPress={onPress}
    />
  );
}
