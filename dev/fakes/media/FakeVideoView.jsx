import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {View} from 'react-native';
import {IS_BROWSER, createBlobUri} from './blobUris.js';
import {fetchBlob} from './fetchBlob.js';
import {FILL_STYLE} from './fillStyle.js';

export function FakeVideoView({uri, headers, isPaused = false, onBufferingChange, onError, style}) {
  const videoRef = useRef(null);
  const [downloadedUri, setDownloadedUri] = useState();
  // Without metadata the browser's controls draw a spinner of their own, under the app's.
  const [hasMetadata, setHasMetadata] = useState(false);
  const authorization = headers?.Authorization;

  function handleError(error) {
    onBufferingChange?.(false);
    onError?.(error);
  }
  const reportLoadStart = useEffectEvent(() => onBufferingChange?.(true));
  const reportDownloadError = useEffectEvent(error => handleError(error));

  // A video element cannot send headers, so a video that needs a token is downloaded first.
  useEffect(() => {
    if (!IS_BROWSER || !authorization) return;
    reportLoadStart();
    fetchBlob(uri, {Authorization: authorization}).then(
      blob => setDownloadedUri(createBlobUri(blob)),
      error => reportDownloadError(error),
    );
  }, [uri, authorization]);

  useEffect(() => {
    const video = videoRef.current;
    if (isPaused) video?.pause();
    else if (video?.played.length > 0) video.play().catch(error => console.warn(error));
  }, [isPaused]);

  return (
    <View testID="video-view" style={style}>
      {/* A browser starts only a muted video without a gesture. */}
      <video
        ref={videoRef}
        controls={hasMetadata}
        muted
        playsInline
        autoPlay={!isPaused}
        src={authorization ? downloadedUri : uri}
        style={FILL_STYLE}
        onCanPlay={() => onBufferingChange?.(false)}
        onError={({currentTarget}) =>
          handleError(new Error(`Video playback failed: ${currentTarget.error?.message}`))
        }
        onLoadedMetadata={() => setHasMetadata(true)}
        onLoadStart={() => onBufferingChange?.(true)}
        onPlaying={() => onBufferingChange?.(false)}
        onWaiting={() => onBufferingChange?.(true)}
      />
    </View>
  );
}
