import {isMediaPath} from '@sunward/domain';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Icon, Stack, Text} from '../../../design-system';
import {CircleAlertIcon, RefreshCwIcon, WifiOffIcon} from '../../../design-system/icons';
import {selectIsConnected} from '../../../sync/connectionSlice';
import {useContactActions} from '../../contact/useContactActions';

/** The player's error state, for its black background. */
export function VideoFailure({url, isRetrying, onRetry}) {
  const isConnected = useSelector(selectIsConnected);
  const {openLink} = useContactActions();

  return (
    <Stack flex={1} gap="lg" padding="xl" align="center" justify="center">
      <Icon icon={isConnected ? CircleAlertIcon : WifiOffIcon} size={40} color="onMedia" />
      <Stack gap="xs" accessible role="alert">
        <Text variant="heading" color="onMedia" align="center">
          {isConnected ? 'This video could not be played' : 'Video unavailable offline'}
        </Text>
        <Text color="onHeroSecondary" align="center">
          Check your connection and try again.
        </Text>
      </Stack>
      <Stack gap="sm" style={styles.actions}>
        <Button
          variant="accent"
          label="Try again"
          icon={RefreshCwIcon}
          isLoading={isRetrying}
          onPress={onRetry}
        />
        {/* A link to a video site is a web page, which only a browser can play. */}
        {isMediaPath(url) ? null : (
          <Button variant="surface" label="Open in browser" onPress={() => openLink(url)} />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({actions: {minWidth: 200}});
