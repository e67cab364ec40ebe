import {useState} from 'react';
import {logError} from '../../utils/logError';
import {CameraFrame} from './CameraFrame';
import {CameraNotice} from './CameraNotice';
import {PhotoConfirmation} from './PhotoConfirmation';
import {useCameraAccess} from './useCameraAccess';
import {Viewfinder} from './Viewfinder';

/**
 * The whole body of a capture screen, from the permission request to a resized, stored photo.
 *
 * - `reason`: a sentence on why the camera is needed. `hint`: the text above the shutter.
 * - `guideAspectRatio`: draws a guide of that shape.
 * - `fallback`: `{label, onPress}`, a way to continue without the camera.
 * - `shouldConfirm`: offers "Retake" and "Use photo" first.
 * - `onCapture(fileName)`: the caller now owns the file, and queues or removes it.
 */
export function CameraCapture({
  title,
  reason,
  hint = 'Tap the picture to focus',
  guideAspectRatio,
  fallback,
  shouldConfirm = false,
  onCapture,
  onClose,
}) {
  const {status, requestAccess} = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const [unconfirmedFileName, setUnconfirmedFileName] = useState(null);
  const frameProps = {title, onClose: () => onClose()};

  function handleError(error) {
    logError('run the camera', error);
    setHasFailed(true);
  }

  function acceptPhoto() {
    setUnconfirmedFileName(null);
    onCapture(unconfirmedFileName);
  }

  if (status === 'checking') return <CameraFrame {...frameProps} />;
  if (unconfirmedFileName) {
    return (
      <PhotoConfirmation
        {...frameProps}
        fileName={unconfirmedFileName}
        onAccept={acceptPhoto}
        onRetake={() => setUnconfirmedFileName(null)}
      />
    );
  }
  if (status !== 'granted' || hasFailed) {
    return (
      <CameraNotice
        {...frameProps}
        status={status === 'granted' ? 'failed' : status}
        reason={reason}
        fallback={fallback}
        onRequestAccess={requestAccess}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    <Viewfinder
      {...frameProps}
      hint={hint}
      guideAspectRatio={guideAspectRatio}
      fallback={fallback}
      onStored={shouldConfirm ? setUnconfirmedFileName : onCapture}
      onError={handleError}
    />
  );
}
