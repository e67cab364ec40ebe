import {useMemo} from 'react';
import Video from 'react-native-video';

export function VideoView({uri, headers, isPaused = false, onBufferingChange, onError, style}) {
  const source = useMemo(() => ({uri, headers}), [uri, headers]);

  function handleError({error}) {
    const description = error.errorString ?? error.localizedDescription ?? error.error;
    onBufferingChange?.(false);
    onError?.(new Error(`Video playback failed: ${description}`));
  }

  return (
    <Video
      controls
      ignoreSilentSwitch="ignore"
      paused={isPaused}
      resizeMode="contain"
      source={source}
      style={style}
      onBuffer={({isBuffering}) => onBufferingChange?.(isBuffering)}
      onError={handleError}
      onLoadStart={() => onBufferingChange?.(true)}
      onReadyForDisplay={() => onBufferingChange?.(false)}
    />
  );
}
