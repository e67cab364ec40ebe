import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {Spinner} from '../../../design-system';
import {selectIsAppActive} from '../../../sync/connectionSlice';
import {useMediaSource} from '../../media/useMediaSource';

/** Plays the video at `url`, a media path or an absolute URL, while its screen is in view. */
export function VideoPlayer({url, onError}) {
  const {VideoView} = useAdapters();
  const {uri, headers} = useMediaSource(url);
  const isFocused = useIsFocused();
  const isAppActive = useSelector(selectIsAppActive);
  const [isBuffering, setIsBuffering] = useState(true);

  return (
    <View style={styles.fill}>
      <VideoView
        uri={uri}
        headers={headers}
        isPaused={!isFocused || !isAppActive}
        style={styles.fill}
        onBufferingChange={setIsBuffering}
        onError={onError}
      />
      {isBuffering ? (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Spinner label="Loading the video" size="large" color="onMedia" />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  overlay: {justifyContent: 'center', pointerEvents: 'none'},
});
