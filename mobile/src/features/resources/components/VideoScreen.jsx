import {useState} from 'react';
import {StatusBar, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {createThemedStyles, IconButton, Row, Text, useScreenInsets} from '../../../design-system';
import {XIcon} from '../../../design-system/icons';
import {requestSync} from '../../../sync/syncThunks';
import {VideoFailure} from './VideoFailure';
import {VideoPlayer} from './VideoPlayer';

/** A full-screen player for `url`, with its error state. */
export function VideoScreen({title, url, onClose}) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const dispatch = useDispatch();
  // 'playing', 'failed' or 'retrying'.
  const [status, setStatus] = useState('playing');
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  async function handleRetry() {
    setStatus('retrying');
    // The player cannot renew the expired token of a private video, but a sync does.
    await dispatch(requestSync());
    setStatus('playing');
  }

  return (
    <View style={[styles.screen, insetStyle]}>
      <StatusBar barStyle="light-content" />
      <Row padding="md">
        <IconButton variant="overlay" icon={XIcon} label="Close video" onPress={() => onClose()} />
        <Text variant="heading" role="heading" color="onMedia" numberOfLines={2} flex={1}>
          {title}
        </Text>
      </Row>
      {status === 'playing' ? (
        <VideoPlayer url={url} onError={() => setStatus('failed')} />
      ) : (
        <VideoFailure url={url} isRetrying={status === 'retrying'} onRetry={handleRetry} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.mediaBackground},
}));
